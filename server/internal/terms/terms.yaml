# The words of imported and exported files. The first three of a list are what an export writes in English, French
# and Spanish. An import also accepts the rest, and prefers the earlier of two headers that a file has.
# Matching ignores letter case, accents, spaces and punctuation.

header:
  code:
    [
      Code,
      Code,
      Código,
      Asset code,
      Asset tag,
      Tag,
      Tag number,
      Tag no,
      Asset number,
      Asset no,
      Asset ID,
      'Asset #',
      Asset ref,
      Item code,
      Stock code,
      SKU,
      Item number,
      Item no,
      Part number,
      Part no,
      Inventory number,
      Inventory no,
      Numéro d'inventaire,
      N° d'inventaire,
      N° inventaire,
      Code article,
      Code immobilisation,
      Número de inventario,
      N.º de inventario,
      Código de activo,
      Código de artículo,
      Barcode,
      Code-barres,
      Code-barre,
      Código de barras,
      Label,
      Étiquette,
      Etiqueta,
      Reference,
      Referencia,
      Ref,
      Legacy ID,
      ID,
    ]
  description:
    [
      Description,
      Description,
      Descripción,
      Asset description,
      Item description,
      Asset name,
      Item name,
      Name,
      Nom,
      Nombre,
      Désignation,
      Libellé,
      Denominación,
      Title,
      Asset,
      Item,
      Equipment,
      Équipement,
      Equipo,
      Activo,
      Model,
    ]
  category:
    [
      Category,
      Catégorie,
      Categoría,
      Asset category,
      Category name,
      Asset class,
      Asset type,
      Class,
      Famille,
      Familia,
      Type,
      Tipo,
    ]
  site: [Site, Site, Sede, Campus]
  building: [Building, Bâtiment, Edificio]
  location:
    [
      Location,
      Emplacement,
      Ubicación,
      Location path,
      Location name,
      Current location,
      Nom de l'emplacement,
      Room,
      Salle,
      Local,
      Sala,
      Localisation,
      Localización,
      Lieu,
      Lugar,
      Where,
      Place,
    ]
  condition: [Condition, État, Estado, Asset condition, Condición]
  status: [Status, Statut, Situación, Asset status]
  serial_number:
    [Serial number, Numéro de série, Número de serie, Serial no, Serial, S/N, N° de série, N.º de serie]
  alternate_codes:
    [Other codes, Autres codes, Otros códigos, Alternate codes, Alternate code, Old code, Old tag, Barcode]
  holder:
    [
      Holder,
      Détenteur,
      Responsable,
      Current holder,
      Held by,
      Checked out to,
      Assigned to,
      Issued to,
      Custodian,
      Who has it,
      User,
      Utilisateur,
      Affecté à,
      Asignado a,
      Usuario,
      Custodio,
    ]
  due_date: [Due date, Date de retour, Fecha de devolución, Due, Due back, Return date, Expected checkin]
  name:
    [
      Name,
      Nom,
      Nombre,
      Full name,
      Display name,
      Employee name,
      Item name,
      Location name,
      Nom complet,
      Nombre completo,
      Nom de l'emplacement,
      Description,
      Descripción,
      Désignation,
      Libellé,
      Item,
      Article,
      Artículo,
      Employee,
      Person,
      Path,
      Location path,
      Location,
      Emplacement,
      Ubicación,
      Room,
      Salle,
      Sala,
    ]
  first_name: [First name, Prénom, Nombre de pila, Given name, Forename, 'Checked out to: First name']
  last_name:
    [Last name, Nom de famille, Apellidos, Surname, Family name, Apellido, 'Checked out to: Last name']
  staff_number:
    [
      Staff number,
      Matricule,
      Número de empleado,
      Staff no,
      Staff ID,
      Employee number,
      Employee no,
      Employee ID,
      Payroll number,
      Holder staff number,
      N.º de empleado,
    ]
  email:
    [
      E-mail,
      E-mail,
      Correo electrónico,
      E-mail address,
      Holder e-mail,
      'Checked out to: Email',
      Courriel,
      Adresse e-mail,
      Correo,
    ]
  parent: [Parent, Emplacement parent, Ubicación superior, Parent location, Parent path, Parent name, Inside]
  kind: [Kind, Type, Tipo, Location type]
  latitude: [Latitude, Latitude, Latitud, Lat]
  longitude: [Longitude, Longitude, Longitud, Lng, Lon, Long]
  unit: [Unit, Unité, Unidad, Units, Unit of measure, UOM]
  reorder_level:
    [
      Reorder level,
      Seuil de réapprovisionnement,
      Punto de pedido,
      Reorder point,
      Minimum quantity,
      Min qty,
      Minimum,
      Stock minimum,
      Seuil,
      Stock mínimo,
      Mínimo,
    ]
  quantity:
    [
      Quantity,
      Quantité,
      Cantidad,
      Opening balance,
      Opening quantity,
      On hand,
      Quantity on hand,
      Balance,
      Qty,
      Qté,
      Stock initial,
      Saldo inicial,
      Existencias,
      Stock,
    ]
  store: [Store, Magasin, Almacén, Warehouse, Entrepôt, Location, Emplacement, Ubicación]
  last_verified: [Last verified, Dernière vérification, Última verificación]
  time: [Date and time, Date et heure, Fecha y hora]
  action: [Action, Action, Acción]
  from_location: [From location, Emplacement de départ, Ubicación de origen]
  to_location: [To location, Emplacement d'arrivée, Ubicación de destino]
  from_person: [From person, Rendu par, Entregado por]
  to_person: [To person, Remis à, Entregado a]
  note: [Note, Note, Nota]
  recorded_by: [Recorded by, Enregistré par, Registrado por]
  accuracy: [Accuracy (m), Précision (m), Precisión (m)]
  result: [Result, Résultat, Resultado]
  registered_location: [Registered location, Emplacement enregistré, Ubicación registrada]
  found_location: [Found in, Trouvé dans, Encontrado en]
  system_quantity: [System quantity, Quantité théorique, Cantidad teórica]
  counted_quantity: [Counted quantity, Quantité comptée, Cantidad contada]
  variance: [Variance, Écart, Diferencia]
  quantity_change: [Change, Variation, Variación]
  other_store: [Other store, Autre magasin, Otro almacén]
  recipient: [Recipient, Destinataire, Destinatario]
  reason: [Reason, Motif, Motivo]
  task: [Job, Intervention, Trabajo]

condition:
  new: [New, Neuf, Nuevo, Brand new, Neuve, Nueva]
  good:
    [
      Good,
      Bon,
      Bueno,
      Very good,
      Excellent,
      OK,
      Working,
      Bon état,
      Très bon,
      Bonne,
      Buena,
      Buen estado,
      Excelente,
    ]
  fair: [Fair, Moyen, Regular, Average, Used, Satisfactory, Correct, Passable, Usagé, Aceptable, Usado]
  poor: [Poor, Mauvais, Malo, Bad, Worn, Mauvais état, Mauvaise, Usé, Mala, Mal estado, Deficiente]
  broken: [Broken, Cassé, Roto, Damaged, Faulty, Not working, Hors service, En panne, HS, Averiado, Dañado]

status:
  available: [Available, Disponible, Disponible]
  checked_out: [Checked out, Prêté, Prestado, Sorti]
  missing: [Missing, Manquant, Extraviado, Lost, Stolen, Lost/Stolen, Perdu, Volé, Perdido, Robado]
  disposed:
    [
      Disposed,
      Réformé,
      Dado de baja,
      Disposed of,
      Sold,
      Scrapped,
      Written off,
      Retired,
      Cédé,
      Vendu,
      Baja,
      Vendido,
    ]

# What a holder column says of an asset that nobody has.
no_holder:
  unassigned:
    [
      Unassigned,
      Non affecté,
      Sin asignar,
      Not assigned,
      Nobody,
      No one,
      Vacant,
      Spare,
      Available,
      In stock,
      Non attribué,
      En stock,
      Disponible,
      Libre,
      No asignado,
      Nadie,
      Vacante,
    ]

location_kind:
  site: [Site, Site, Sede, Campus, Sitio]
  building: [Building, Bâtiment, Edificio, Floor, Étage, Planta]
  room: [Room, Salle, Sala, Office, Pièce, Local, Bureau, Oficina]
  store: [Store, Magasin, Almacén, Stores, Warehouse, Storeroom, Entrepôt]

boolean:
  'true': ['Yes', Oui, Sí, 'Y', 'True', Vrai, Verdadero, '1', X]
  'false': ['No', Non, 'No', 'N', 'False', Faux, Falso, '0']

month:
  '1': [January, janvier, enero, Jan, janv, ene]
  '2': [February, février, febrero, Feb, févr, fév]
  '3': [March, mars, marzo, Mar]
  '4': [April, avril, abril, Apr, avr, abr]
  '5': [May, mai, mayo]
  '6': [June, juin, junio, Jun]
  '7': [July, juillet, julio, Jul, juil]
  '8': [August, août, agosto, Aug, ago]
  '9': [September, septembre, septiembre, Sep, Sept]
  '10': [October, octobre, octubre, Oct]
  '11': [November, novembre, noviembre, Nov]
  '12': [December, décembre, diciembre, Dec, dic]

movement_kind:
  register: [Registered, Enregistrement, Alta]
  check_out: [Checked out, Prêt, Préstamo]
  check_in: [Checked in, Retour, Devolución]
  move: [Moved, Déplacement, Traslado]
  extend: [Due date changed, Date de retour modifiée, Cambio de fecha de devolución]
  dispose: [Disposed, Réforme, Baja]
  verify: [Verified, Vérification, Verificación]

verification_result:
  pending: [Not scanned yet, Pas encore scanné, Sin escanear]
  found: [Found, Trouvé, Encontrado]
  missing: [Missing, Manquant, Extraviado]
  unexpected: [Unexpected, Imprévu, Imprevisto]
  accounted_elsewhere: [Accounted for elsewhere, Localisé ailleurs, Localizado en otro lugar]

transaction_kind:
  disburse: [Disbursement, Sortie, Entrega]
  adjustment: [Adjustment, Ajustement, Ajuste]
  receipt: [Receipt, Réception, Recepción]
  transfer: [Transfer, Transfert, Transferencia]
  reversal: [Reversal, Annulation, Anulación]

sheet:
  assets: [Register, Registre, Registro]
  movements: [Movements, Mouvements, Movimientos]
  run: [Verification results, Résultats de vérification, Resultados de verificación]
  take: [Stock take variances, Écarts d'inventaire, Diferencias de recuento]
  stock_ledger: [Stock ledger, Journal des stocks, Libro de existencias]

# What an import stores for an empty cell of a new record.
default:
  category: [Uncategorised, Sans catégorie, Sin categoría]
  location: [Location not set, Emplacement non défini, Ubicación sin definir]
  store: [Main store, Magasin principal, Almacén principal]
  unit: [each, unité, unidad]
  reason: [Opening balance, Stock initial, Saldo inicial]
