openapi: 3.1.0
info:
  title: Tagstead API
  version: 1.0.0
  description: |
    Timestamps in synced rows are UTC with milliseconds (2027-01-12T08:02:11.000Z), so they sort as text.

    GET /live is a WebSocket. The client sends {"access_token": "..."} as its first message. The server answers
    {"type": "pull"} at once and again after each write in the organisation. It closes with code 4401 when the
    token is refused.
security:
  - bearerToken: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report whether the database responds
      security: []
      responses:
        '200':
          description: Success
        default: { $ref: '#/components/responses/Problem' }
  /auth/login:
    post:
      operationId: login
      summary: Sign in
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LoginRequest' } } }
      responses:
        '200':
          description: Success
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Problem' }
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Rotate the refresh token
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RefreshTokenRequest' } } }
      responses:
        '200':
          description: Success
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Problem' }
  /auth/logout:
    post:
      operationId: logout
      summary: Revoke the session of a refresh token
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RefreshTokenRequest' } } }
      responses:
        '204':
          description: Success
        default: { $ref: '#/components/responses/Problem' }
  /auth/request-password-reset:
    post:
      operationId: requestPasswordReset
      summary: Mail a one-time code if the address has an account
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordResetRequest' } } }
      responses:
        '202':
          description: Success
        default: { $ref: '#/components/responses/Problem' }
  /auth/set-password:
    post:
      operationId: setPassword
      summary: Set a password with a one-time code
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SetPasswordRequest' } } }
      responses:
        '204':
          description: Success
        default: { $ref: '#/components/responses/Problem' }
  /auth/change-password:
    post:
      operationId: changePassword
      summary: 'Change the password, revoke every session and start a new one'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ChangePasswordRequest' } } }
      responses:
        '200':
          description: Success
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Problem' }
  /users:
    post:
      operationId: createUser
      summary: Invite a user (supervisor)
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CreateUserRequest' } } }
      responses:
        '201':
          description: Success
          content: { application/json: { schema: { $ref: '#/components/schemas/Invitation' } } }
        default: { $ref: '#/components/responses/Problem' }
  /users/{id}/one-time-code:
    post:
      operationId: createOneTimeCode
      summary: Issue a new one-time code for a user (supervisor)
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '201':
          description: Success
          content: { application/json: { schema: { $ref: '#/components/schemas/Invitation' } } }
        default: { $ref: '#/components/responses/Problem' }
  /merge:
    post:
      operationId: mergeRecords
      summary: 'Merge a person, location or category into another (supervisor)'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MergeRequest' } } }
      responses:
        '204':
          description: Success
        default: { $ref: '#/components/responses/Problem' }
  /changes:
    post:
      operationId: pushChanges
      summary: 'Apply changes in order, stopping at the first refusal'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PushRequest' } } }
      responses:
        '200':
          description: Success
          content: { application/json: { schema: { $ref: '#/components/schemas/PushResult' } } }
        default: { $ref: '#/components/responses/Problem' }
  /sync:
    get:
      operationId: pullChanges
      summary: Read one page of the rows that changed after a cursor
      parameters:
        - { name: since, in: query, schema: { type: string } }
        - { name: stream, in: query, schema: { $ref: '#/components/schemas/SyncStream' } }
      responses:
        '200':
          description: Success
          content: { application/json: { schema: { $ref: '#/components/schemas/SyncPage' } } }
        default: { $ref: '#/components/responses/Problem' }
  /photos:
    post:
      operationId: uploadPhoto
      summary: 'Store a photo; repeating an id has no second effect'
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/PhotoUpload' } } }
      responses:
        '201':
          description: Success
          content: { application/json: { schema: { $ref: '#/components/schemas/Photo' } } }
        default: { $ref: '#/components/responses/Problem' }
  /photos/{id}:
    get:
      operationId: getPhoto
      summary: Read a photo whose parent the user may see
      parameters:
        - { name: size, in: query, schema: { type: string, enum: [thumbnail, full] } }
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: Success
          content: { image/*: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Problem' }
  /stock/disburse:
    post:
      operationId: disburseStock
      summary: 'Issue stock; a shortage is a 409 with available'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DisburseRequest' } } }
      responses:
        '200':
          description: Success
          content: { application/json: { schema: { $ref: '#/components/schemas/StockResult' } } }
        default: { $ref: '#/components/responses/Problem' }
  /stock/receive:
    post:
      operationId: receiveStock
      summary: Add a delivery to a balance
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReceiveRequest' } } }
      responses:
        '200':
          description: Success
          content: { application/json: { schema: { $ref: '#/components/schemas/StockResult' } } }
        default: { $ref: '#/components/responses/Problem' }
  /stock/transfer:
    post:
      operationId: transferStock
      summary: 'Move stock between stores; returns the source balance'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TransferRequest' } } }
      responses:
        '200':
          description: Success
          content: { application/json: { schema: { $ref: '#/components/schemas/StockResult' } } }
        default: { $ref: '#/components/responses/Problem' }
  /stock/reverse:
    post:
      operationId: reverseStock
      summary: Reverse a transaction
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReverseRequest' } } }
      responses:
        '200':
          description: Success
          content: { application/json: { schema: { $ref: '#/components/schemas/StockResult' } } }
        default: { $ref: '#/components/responses/Problem' }
  /stock-takes/{id}/approve:
    post:
      operationId: approveStockTake
      summary: Write the adjustments of a submitted take (supervisor)
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: Success
          content: { application/json: { schema: { $ref: '#/components/schemas/StockTake' } } }
        default: { $ref: '#/components/responses/Problem' }
  /stock-takes/{id}/reject:
    post:
      operationId: rejectStockTake
      summary: Reopen a submitted take (supervisor)
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RejectTakeRequest' } } }
      responses:
        '200':
          description: Success
          content: { application/json: { schema: { $ref: '#/components/schemas/StockTake' } } }
        default: { $ref: '#/components/responses/Problem' }
  /imports/preview:
    post:
      operationId: previewImport
      summary: Report what importing a file would do, and write nothing (supervisor)
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/ImportUpload' } } }
      responses:
        '200':
          description: Success
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportReport' } } }
        default: { $ref: '#/components/responses/Problem' }
  /imports:
    post:
      operationId: applyImport
      summary: Write all accepted rows of a file in one transaction (supervisor)
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/ImportUpload' } } }
      responses:
        '200':
          description: One event per line. The last one has report or problem.
          content: { application/x-ndjson: { schema: { $ref: '#/components/schemas/ImportEvent' } } }
        default: { $ref: '#/components/responses/Problem' }
  /exports/{type}:
    get:
      operationId: getExport
      summary: Download a spreadsheet (supervisor)
      parameters:
        - { name: type, in: path, required: true, schema: { $ref: '#/components/schemas/ExportType' } }
        - { name: format, in: query, required: true, schema: { $ref: '#/components/schemas/ExportFormat' } }
        - { name: id, in: query, description: The run or the take, schema: { type: string, format: uuid } }
        - { name: language, in: query, schema: { $ref: '#/components/schemas/Language' } }
      responses:
        '200':
          description: Success
          content: { '*/*': { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Problem' }
  /labels:
    post:
      operationId: createLabels
      summary: Download a PDF of QR labels
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LabelRequest' } } }
      responses:
        '200':
          description: Success
          content: { application/pdf: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Problem' }

components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer, bearerFormat: JWT }
  responses:
    Problem:
      description: The request was refused or failed
      content: { application/problem+json: { schema: { $ref: '#/components/schemas/Problem' } } }
  schemas:
    # Text. The server enforces the constraints of this file on request bodies and change payloads.

    Name: { type: string, maxLength: 500, pattern: '\S' }
    Code: { type: string, maxLength: 128, pattern: '\S' }
    Note: { type: string, maxLength: 10000 }

    # Errors

    ErrorCode:
      type: string
      enum:
        # General
        - internal_error
        - service_unavailable
        - invalid_request
        - invalid_value
        - limit_exceeded
        - request_too_large
        - rate_limited
        - not_found
        - not_implemented
        - forbidden
        - unauthenticated
        # Accounts
        - invalid_credentials
        - invalid_refresh_token
        - invalid_one_time_code
        - invalid_password
        - duplicate_email
        - last_supervisor
        # Sync
        - cursor_expired
        - edit_conflict
        - custody_conflict
        - unknown_reference
        - duplicate_record
        # Assets and movements
        - duplicate_code
        - asset_disposed
        - asset_deleted
        - already_checked_out
        - not_checked_out
        - recipient_required
        # Photos
        - invalid_image
        - image_too_large
        - photo_limit_reached
        # Organisation
        - location_cycle
        - location_too_deep
        - duplicate_staff_number
        - store_not_empty
        - account_not_mergeable
        # Tasks
        - invalid_assignee
        - signoff_required
        # Verification
        - invalid_status_transition
        - run_closed
        # Stock
        - insufficient_stock
        - invalid_quantity
        - take_already_open
        - take_not_open
        - take_not_submitted
        - recount_required
        - not_reversible
        # Import and labels
        - unreadable_file
        - unclosed_quote
        - empty_file
        - encoding_required
        - file_too_large
        - too_many_rows
        - too_many_columns
        - import_options_required
        - no_labels
        - too_many_labels
    Problem:
      description: 'RFC 9457 problem. field and limit name what was invalid. A refused change adds applied_ids and change_id; a conflict adds current_row (the asset, for a custody conflict), changed_by_user_id and changed_at.'
      type: object
      required: [status, title, error_code]
      properties:
        status: { type: integer }
        title: { type: string }
        error_code: { $ref: '#/components/schemas/ErrorCode' }
        detail: { type: string }
        request_id: { type: string }
        field: { type: string }
        limit: { type: integer }
        row: { type: integer }
        applied_ids: { type: array, items: { type: string, format: uuid } }
        change_id: { type: string, format: uuid }
        existing_asset: { $ref: '#/components/schemas/ExistingAsset' }
        current_row: { type: object, additionalProperties: true }
        changed_by_user_id: { type: [string, 'null'], format: uuid }
        changed_at: { type: string, format: date-time }
        available: { $ref: '#/components/schemas/Quantity' }
        item_ids: { type: array, items: { type: string, format: uuid } }
    ExistingAsset:
      type: object
      required: [id, description]
      properties:
        id: { type: string, format: uuid }
        description: { type: string }

    # Accounts

    Role:
      type: string
      enum: [officer, controller, supervisor]
    Language:
      type: string
      enum: [en, fr, es]
    LoginRequest:
      type: object
      required: [email, password]
      properties:
        email: { type: string }
        password: { type: string }
    RefreshTokenRequest:
      type: object
      required: [refresh_token]
      properties:
        refresh_token: { type: string }
    Session:
      type: object
      required: [access_token, refresh_token, profile]
      properties:
        access_token: { type: string }
        refresh_token: { type: string }
        profile: { $ref: '#/components/schemas/UserProfile' }
    CreateUserRequest:
      description: person_id gives an existing person an account instead of creating a profile.
      type: object
      required: [display_name, email, role]
      properties:
        display_name: { $ref: '#/components/schemas/Name' }
        email: { type: string, maxLength: 254 }
        role: { $ref: '#/components/schemas/Role' }
        person_id: { type: string, format: uuid }
        language: { $ref: '#/components/schemas/Language' }
    Invitation:
      description: is_mail_queued is false on a server without SMTP, where the supervisor passes on the code.
      type: object
      required: [profile, one_time_code, expires_at, is_mail_queued]
      properties:
        profile: { $ref: '#/components/schemas/UserProfile' }
        one_time_code: { type: string }
        expires_at: { type: string, format: date-time }
        is_mail_queued: { type: boolean }
    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 254 }
    SetPasswordRequest:
      type: object
      required: [email, one_time_code, password]
      properties:
        email: { type: string }
        one_time_code: { type: string }
        password: { type: string }
    ChangePasswordRequest:
      type: object
      required: [current_password, new_password]
      properties:
        current_password: { type: string }
        new_password: { type: string }

    # Sync

    Change:
      description: 'One user action. The payload schema is named after the row and the operation, such as AssetInsert.'
      type: object
      required: [id, table, record_id, op]
      properties:
        id: { type: string, format: uuid }
        table: { type: string }
        record_id: { type: string, format: uuid }
        op: { $ref: '#/components/schemas/ChangeOperation' }
        occurred_at: { type: string, format: date-time }
        base_version: { type: integer }
        base_values: { type: object, additionalProperties: true }
        payload: { type: object, additionalProperties: true }
    ChangeOperation:
      type: string
      enum: [insert, update, delete]
    PushRequest:
      type: object
      required: [changes]
      properties:
        changes:
          type: array
          items: { $ref: '#/components/schemas/Change' }
          x-go-type: '[]json.RawMessage'
        state_cursor:
          type: string
          description: The device's cursor of the state stream. If it has expired, the answer is 410 and nothing is applied.
    PushResult:
      type: object
      required: [applied_ids]
      properties:
        applied_ids: { type: array, items: { type: string, format: uuid } }
    SyncStream:
      type: string
      enum: [state, history]
    SyncTables:
      description: 'Changed rows per table. movements, asset_edits and stock_transactions form the history stream.'
      type: object
      properties:
        organisations: { type: array, items: { $ref: '#/components/schemas/Organisation' } }
        user_profiles: { type: array, items: { $ref: '#/components/schemas/UserProfile' } }
        locations: { type: array, items: { $ref: '#/components/schemas/Location' } }
        categories: { type: array, items: { $ref: '#/components/schemas/Category' } }
        form_templates: { type: array, items: { $ref: '#/components/schemas/FormTemplate' } }
        cost_centres: { type: array, items: { $ref: '#/components/schemas/CostCentre' } }
        assets: { type: array, items: { $ref: '#/components/schemas/Asset' } }
        photos: { type: array, items: { $ref: '#/components/schemas/Photo' } }
        tasks: { type: array, items: { $ref: '#/components/schemas/Task' } }
        task_notes: { type: array, items: { $ref: '#/components/schemas/TaskNote' } }
        verification_runs: { type: array, items: { $ref: '#/components/schemas/VerificationRun' } }
        verification_items: { type: array, items: { $ref: '#/components/schemas/VerificationItem' } }
        stock_items: { type: array, items: { $ref: '#/components/schemas/StockItem' } }
        stock_balances: { type: array, items: { $ref: '#/components/schemas/StockBalance' } }
        stock_takes: { type: array, items: { $ref: '#/components/schemas/StockTake' } }
        stock_counts: { type: array, items: { $ref: '#/components/schemas/StockCount' } }
        movements: { type: array, items: { $ref: '#/components/schemas/Movement' } }
        asset_edits: { type: array, items: { $ref: '#/components/schemas/AssetEdit' } }
        stock_transactions: { type: array, items: { $ref: '#/components/schemas/StockTransaction' } }
    SyncPage:
      description: Apply removed_ids before tables.
      type: object
      required: [tables, removed_ids, cursor, has_more, progress_ratio, server_time]
      properties:
        tables: { $ref: '#/components/schemas/SyncTables' }
        removed_ids:
          { type: object, additionalProperties: { type: array, items: { type: string, format: uuid } } }
        cursor: { type: string }
        has_more: { type: boolean }
        progress_ratio: { type: number, format: double }
        server_time: { type: string, format: date-time }

    # Organisation

    Organisation:
      type: object
      required: [id, name, time_zone, version]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        time_zone: { type: string }
        version: { type: integer }
    OrganisationUpdate:
      type: object
      properties:
        name: { $ref: '#/components/schemas/Name' }
        time_zone: { type: string }
    UserProfile:
      description: A profile without an email is a person who can hold assets and cannot sign in.
      type: object
      required:
        [
          id,
          org_id,
          display_name,
          email,
          staff_number,
          role,
          active,
          language,
          is_digest_enabled,
          merged_into_id,
          version,
        ]
      properties:
        id: { type: string, format: uuid }
        org_id: { type: string, format: uuid }
        display_name: { type: string }
        email: { type: [string, 'null'] }
        staff_number: { type: [string, 'null'] }
        role: { $ref: '#/components/schemas/Role' }
        active: { type: boolean }
        language: { $ref: '#/components/schemas/Language' }
        is_digest_enabled: { type: boolean }
        merged_into_id: { type: [string, 'null'], format: uuid }
        version: { type: integer }
    UserProfileInsert:
      type: object
      required: [display_name]
      properties:
        display_name: { $ref: '#/components/schemas/Name' }
        staff_number: { type: [string, 'null'], maxLength: 128 }
    UserProfileUpdate:
      type: object
      properties:
        display_name: { $ref: '#/components/schemas/Name' }
        staff_number: { type: [string, 'null'], maxLength: 128 }
        role: { $ref: '#/components/schemas/Role' }
        active: { type: boolean }
        language: { $ref: '#/components/schemas/Language' }
        is_digest_enabled: { type: boolean }
    LocationKind:
      type: string
      enum: [site, building, room, store]
    Location:
      type: object
      required: [id, name, parent_id, kind, lat, lng, archived_at, merged_into_id, version]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        parent_id: { type: [string, 'null'], format: uuid }
        kind: { $ref: '#/components/schemas/LocationKind' }
        lat: { type: [number, 'null'], format: double }
        lng: { type: [number, 'null'], format: double }
        archived_at: { type: [string, 'null'], format: date-time }
        merged_into_id: { type: [string, 'null'], format: uuid }
        version: { type: integer }
    LocationInsert:
      type: object
      required: [name, kind]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        parent_id: { type: [string, 'null'], format: uuid }
        kind: { $ref: '#/components/schemas/LocationKind' }
        lat: { type: [number, 'null'], format: double, minimum: -90, maximum: 90 }
        lng: { type: [number, 'null'], format: double, minimum: -180, maximum: 180 }
    LocationUpdate:
      type: object
      properties:
        name: { $ref: '#/components/schemas/Name' }
        parent_id: { type: [string, 'null'], format: uuid }
        kind: { $ref: '#/components/schemas/LocationKind' }
        lat: { type: [number, 'null'], format: double, minimum: -90, maximum: 90 }
        lng: { type: [number, 'null'], format: double, minimum: -180, maximum: 180 }
        archived_at: { type: [string, 'null'], format: date-time }
    Category:
      type: object
      required: [id, name, icon, form_template_id, archived_at, merged_into_id, version]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        icon: { type: [string, 'null'] }
        form_template_id: { type: [string, 'null'], format: uuid }
        archived_at: { type: [string, 'null'], format: date-time }
        merged_into_id: { type: [string, 'null'], format: uuid }
        version: { type: integer }
    CategoryInsert:
      type: object
      required: [name]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        icon: { type: [string, 'null'], maxLength: 128 }
        form_template_id: { type: [string, 'null'], format: uuid }
    CategoryUpdate:
      type: object
      properties:
        name: { $ref: '#/components/schemas/Name' }
        icon: { type: [string, 'null'], maxLength: 128 }
        form_template_id: { type: [string, 'null'], format: uuid }
        archived_at: { type: [string, 'null'], format: date-time }
    FormFieldType:
      type: string
      enum: [text, number, date, choice, bool]
    FormField:
      type: object
      required: [key, label, type, required, options]
      properties:
        key: { $ref: '#/components/schemas/Code' }
        label: { $ref: '#/components/schemas/Name' }
        type: { $ref: '#/components/schemas/FormFieldType' }
        required: { type: boolean }
        options: { type: array, items: { type: string, maxLength: 500 } }
    FormTemplate:
      type: object
      required: [id, name, fields, version]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        fields: { type: array, items: { $ref: '#/components/schemas/FormField' } }
        version: { type: integer }
    FormTemplateInsert:
      type: object
      required: [name, fields]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        fields: { type: array, maxItems: 50, items: { $ref: '#/components/schemas/FormField' } }
    FormTemplateUpdate:
      type: object
      properties:
        name: { $ref: '#/components/schemas/Name' }
        fields: { type: array, maxItems: 50, items: { $ref: '#/components/schemas/FormField' } }
    CostCentre:
      type: object
      required: [id, name, archived_at, version]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        archived_at: { type: [string, 'null'], format: date-time }
        version: { type: integer }
    CostCentreInsert:
      type: object
      required: [name]
      properties:
        name: { $ref: '#/components/schemas/Name' }
    CostCentreUpdate:
      type: object
      properties:
        name: { $ref: '#/components/schemas/Name' }
        archived_at: { type: [string, 'null'], format: date-time }
    MergeableTable:
      type: string
      enum: [user_profiles, locations, categories]
    MergeRequest:
      description: >-
        Moves what refers to source_id to target_id. Later changes that name the source apply to the target. With
        is_archival, a location or category is archived instead: it keeps its identity and can be restored.
      type: object
      required: [table, source_id, target_id]
      properties:
        table: { $ref: '#/components/schemas/MergeableTable' }
        source_id: { type: string, format: uuid }
        target_id: { type: string, format: uuid }
        is_archival: { type: boolean }

    # Assets and movements

    AssetStatus:
      type: string
      enum: [available, checked_out, missing, disposed]
    Condition:
      type: string
      enum: [new, good, fair, poor, broken]
    CustomValues:
      description: Values by form field key, each a string, a number or a boolean. A date is YYYY-MM-DD. In an update, null clears the key.
      type: object
      additionalProperties: true
    Asset:
      description: code_key is the lower-case code. alternate_keys are the keys of serial_number and alternate_codes. checked_out_at is set while a check-out is open. condition_at is when the condition was last recorded.
      type: object
      required:
        [
          id,
          code,
          code_key,
          serial_number,
          alternate_codes,
          alternate_keys,
          description,
          category_id,
          location_id,
          holder_user_id,
          status,
          condition,
          condition_at,
          custom,
          cover_photo_id,
          custody_movement_id,
          checked_out_at,
          due_at,
          return_location_id,
          last_verified_at,
          created_at,
          updated_at,
          deleted_at,
          version,
        ]
      properties:
        id: { type: string, format: uuid }
        code: { type: string }
        code_key: { type: string }
        serial_number: { type: [string, 'null'] }
        alternate_codes: { type: array, items: { type: string } }
        alternate_keys: { type: array, items: { type: string } }
        description: { type: string }
        category_id: { type: string, format: uuid }
        location_id: { type: string, format: uuid }
        holder_user_id: { type: [string, 'null'], format: uuid }
        status: { $ref: '#/components/schemas/AssetStatus' }
        condition: { $ref: '#/components/schemas/Condition' }
        condition_at: { type: string, format: date-time }
        custom: { $ref: '#/components/schemas/CustomValues' }
        cover_photo_id: { type: [string, 'null'], format: uuid }
        custody_movement_id: { type: string, format: uuid }
        checked_out_at: { type: [string, 'null'], format: date-time }
        due_at: { type: [string, 'null'], format: date-time }
        return_location_id: { type: [string, 'null'], format: uuid }
        last_verified_at: { type: [string, 'null'], format: date-time }
        created_at: { type: string, format: date-time }
        updated_at: { type: string, format: date-time }
        deleted_at: { type: [string, 'null'], format: date-time }
        version: { type: integer }
    AssetInsert:
      type: object
      required: [code, description, category_id, location_id, condition]
      properties:
        code: { $ref: '#/components/schemas/Code' }
        description: { $ref: '#/components/schemas/Name' }
        category_id: { type: string, format: uuid }
        location_id: { type: string, format: uuid }
        condition: { $ref: '#/components/schemas/Condition' }
        serial_number: { type: [string, 'null'], maxLength: 128 }
        alternate_codes: { type: array, maxItems: 50, items: { type: string, maxLength: 128 } }
        custom: { $ref: '#/components/schemas/CustomValues' }
        cover_photo_id: { type: [string, 'null'], format: uuid }
        movement_id: { type: string, format: uuid }
        lat: { type: [number, 'null'], format: double, minimum: -90, maximum: 90 }
        lng: { type: [number, 'null'], format: double, minimum: -180, maximum: 180 }
        accuracy_m: { type: [number, 'null'], format: double, minimum: 0 }
    AssetUpdate:
      description: 'deleted_at accepts only null, which restores the asset.'
      type: object
      properties:
        code: { $ref: '#/components/schemas/Code' }
        description: { $ref: '#/components/schemas/Name' }
        category_id: { type: string, format: uuid }
        condition: { $ref: '#/components/schemas/Condition' }
        serial_number: { type: [string, 'null'], maxLength: 128 }
        alternate_codes: { type: array, maxItems: 50, items: { type: string, maxLength: 128 } }
        custom: { $ref: '#/components/schemas/CustomValues' }
        cover_photo_id: { type: [string, 'null'], format: uuid }
        deleted_at: { type: [string, 'null'], format: date-time }
    AssetEdit:
      description: 'The changed fields of one edit, deletion or restoration; custom holds only the changed keys. Its id is the id of the change.'
      type: object
      required: [id, asset_id, previous_values, new_values, by_user_id, at]
      properties:
        id: { type: string, format: uuid }
        asset_id: { type: string, format: uuid }
        previous_values: { type: object, additionalProperties: true }
        new_values: { type: object, additionalProperties: true }
        by_user_id: { type: [string, 'null'], format: uuid }
        at: { type: string, format: date-time }
    MovementKind:
      type: string
      enum: [register, check_out, check_in, move, extend, dispose, verify]
    Movement:
      description: batch_id is the id of the movement itself when it is not part of a batch. from_user_id is the holder before the movement. by_user_id is null for a command-line import.
      type: object
      required:
        [
          id,
          asset_id,
          kind,
          from_location_id,
          to_location_id,
          from_user_id,
          to_user_id,
          due_at,
          note,
          condition,
          is_transfer,
          batch_id,
          run_id,
          lat,
          lng,
          accuracy_m,
          by_user_id,
          at,
        ]
      properties:
        id: { type: string, format: uuid }
        asset_id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/MovementKind' }
        from_location_id: { type: [string, 'null'], format: uuid }
        to_location_id: { type: [string, 'null'], format: uuid }
        from_user_id: { type: [string, 'null'], format: uuid }
        to_user_id: { type: [string, 'null'], format: uuid }
        due_at: { type: [string, 'null'], format: date-time }
        note: { type: string }
        condition: { oneOf: [{ $ref: '#/components/schemas/Condition' }, { type: 'null' }] }
        is_transfer: { type: boolean }
        batch_id: { type: string, format: uuid }
        run_id: { type: [string, 'null'], format: uuid }
        lat: { type: [number, 'null'], format: double }
        lng: { type: [number, 'null'], format: double }
        accuracy_m: { type: [number, 'null'], format: double }
        by_user_id: { type: [string, 'null'], format: uuid }
        at: { type: string, format: date-time }
    MovementInsert:
      description: kind is any but register. A verify movement is an observation and needs no base_movement_id.
      type: object
      required: [asset_id, kind]
      properties:
        asset_id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/MovementKind' }
        base_movement_id: { type: [string, 'null'], format: uuid }
        to_user_id: { type: [string, 'null'], format: uuid }
        to_location_id: { type: [string, 'null'], format: uuid }
        due_at: { type: [string, 'null'], format: date-time }
        note: { $ref: '#/components/schemas/Note' }
        condition: { oneOf: [{ $ref: '#/components/schemas/Condition' }, { type: 'null' }] }
        is_transfer: { type: boolean }
        batch_id: { type: string, format: uuid }
        lat: { type: [number, 'null'], format: double, minimum: -90, maximum: 90 }
        lng: { type: [number, 'null'], format: double, minimum: -180, maximum: 180 }
        accuracy_m: { type: [number, 'null'], format: double, minimum: 0 }

    # Photos

    PhotoParentType:
      type: string
      enum: [asset, task, task_note, verification, movement_batch]
    Photo:
      description: The parent of a verification photo is a verification item.
      type: object
      required: [id, parent_type, parent_id, taken_at, is_signature, by_user_id]
      properties:
        id: { type: string, format: uuid }
        parent_type: { $ref: '#/components/schemas/PhotoParentType' }
        parent_id: { type: string, format: uuid }
        taken_at: { type: string, format: date-time }
        is_signature: { type: boolean }
        by_user_id: { type: string, format: uuid }
    PhotoUpload:
      type: object
      required: [id, parent_type, parent_id, taken_at, file]
      properties:
        id: { type: string, format: uuid }
        parent_type: { $ref: '#/components/schemas/PhotoParentType' }
        parent_id: { type: string, format: uuid }
        taken_at: { type: string, format: date-time }
        is_signature: { type: boolean }
        file: { type: string, format: binary }

    # Tasks

    TaskType:
      type: string
      enum: [general, service]
    TaskStatus:
      type: string
      enum: [open, in_progress, done, cancelled]
    TaskNoteKind:
      type: string
      enum: [note, status, assignment]
    Task:
      type: object
      required:
        [
          id,
          title,
          description,
          type,
          asset_id,
          assignee_id,
          due_at,
          status,
          work_description,
          signoff_name,
          created_by,
          created_at,
          updated_at,
          version,
        ]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        description: { type: string }
        type: { $ref: '#/components/schemas/TaskType' }
        asset_id: { type: [string, 'null'], format: uuid }
        assignee_id: { type: string, format: uuid }
        due_at: { type: [string, 'null'], format: date-time }
        status: { $ref: '#/components/schemas/TaskStatus' }
        work_description: { type: string }
        signoff_name: { type: [string, 'null'] }
        created_by: { type: string, format: uuid }
        created_at: { type: string, format: date-time }
        updated_at: { type: string, format: date-time }
        version: { type: integer }
    TaskInsert:
      type: object
      required: [title, type, assignee_id]
      properties:
        title: { $ref: '#/components/schemas/Name' }
        description: { $ref: '#/components/schemas/Note' }
        type: { $ref: '#/components/schemas/TaskType' }
        asset_id: { type: [string, 'null'], format: uuid }
        assignee_id: { type: string, format: uuid }
        due_at: { type: [string, 'null'], format: date-time }
    TaskUpdate:
      type: object
      properties:
        title: { $ref: '#/components/schemas/Name' }
        description: { $ref: '#/components/schemas/Note' }
        type: { $ref: '#/components/schemas/TaskType' }
        asset_id: { type: [string, 'null'], format: uuid }
        assignee_id: { type: string, format: uuid }
        due_at: { type: [string, 'null'], format: date-time }
        status: { $ref: '#/components/schemas/TaskStatus' }
        work_description: { $ref: '#/components/schemas/Note' }
        signoff_name: { type: [string, 'null'], maxLength: 500 }
    TaskNote:
      description: One entry of the activity log of a task. photo_count includes photos that have not been uploaded yet.
      type: object
      required: [id, task_id, kind, text, status, assignee_id, photo_count, by_user_id, at]
      properties:
        id: { type: string, format: uuid }
        task_id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/TaskNoteKind' }
        text: { type: string }
        status: { oneOf: [{ $ref: '#/components/schemas/TaskStatus' }, { type: 'null' }] }
        assignee_id: { type: [string, 'null'], format: uuid }
        photo_count: { type: integer }
        by_user_id: { type: string, format: uuid }
        at: { type: string, format: date-time }
    TaskNoteInsert:
      type: object
      required: [task_id]
      properties:
        task_id: { type: string, format: uuid }
        text: { $ref: '#/components/schemas/Note' }
        photo_count: { type: integer }

    # Verification

    RunStatus:
      type: string
      enum: [open, submitted, closed]
    VerificationResult:
      type: string
      enum: [pending, found, missing, unexpected, accounted_elsewhere]
    VerificationRun:
      type: object
      required:
        [
          id,
          name,
          location_id,
          status,
          assignee_ids,
          includes_checked_out,
          due_at,
          created_by,
          created_at,
          submitted_at,
          closed_at,
          version,
        ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        location_id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/RunStatus' }
        assignee_ids: { type: array, items: { type: string, format: uuid } }
        includes_checked_out: { type: boolean }
        due_at: { type: [string, 'null'], format: date-time }
        created_by: { type: string, format: uuid }
        created_at: { type: string, format: date-time }
        submitted_at: { type: [string, 'null'], format: date-time }
        closed_at: { type: [string, 'null'], format: date-time }
        version: { type: integer }
    VerificationRunInsert:
      type: object
      required: [name, location_id]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        location_id: { type: string, format: uuid }
        assignee_ids: { type: array, items: { type: string, format: uuid } }
        includes_checked_out: { type: boolean }
        due_at: { type: [string, 'null'], format: date-time }
    VerificationRunUpdate:
      type: object
      properties:
        name: { $ref: '#/components/schemas/Name' }
        assignee_ids: { type: array, items: { type: string, format: uuid } }
        due_at: { type: [string, 'null'], format: date-time }
        status: { $ref: '#/components/schemas/RunStatus' }
    VerificationItem:
      description: >-
        id is the UUIDv5 of asset_id in the namespace run_id. custody_movement_id is the asset's when it joined the run.
        The previous_* fields hold the asset's values that an undo restores.
      type: object
      required:
        [
          id,
          run_id,
          asset_id,
          result,
          is_expected,
          registered_location_id,
          found_location_id,
          condition,
          previous_condition,
          previous_condition_at,
          previous_status,
          previous_verified_at,
          custody_movement_id,
          is_scanned,
          note,
          lat,
          lng,
          accuracy_m,
          by_user_id,
          at,
        ]
      properties:
        id: { type: string, format: uuid }
        run_id: { type: string, format: uuid }
        asset_id: { type: string, format: uuid }
        result: { $ref: '#/components/schemas/VerificationResult' }
        is_expected: { type: boolean }
        registered_location_id: { type: string, format: uuid }
        found_location_id: { type: [string, 'null'], format: uuid }
        condition: { oneOf: [{ $ref: '#/components/schemas/Condition' }, { type: 'null' }] }
        previous_condition: { oneOf: [{ $ref: '#/components/schemas/Condition' }, { type: 'null' }] }
        previous_condition_at: { type: [string, 'null'], format: date-time }
        previous_status: { oneOf: [{ $ref: '#/components/schemas/AssetStatus' }, { type: 'null' }] }
        previous_verified_at: { type: [string, 'null'], format: date-time }
        custody_movement_id: { type: string, format: uuid }
        is_scanned: { type: boolean }
        note: { type: string }
        lat: { type: [number, 'null'], format: double }
        lng: { type: [number, 'null'], format: double }
        accuracy_m: { type: [number, 'null'], format: double }
        by_user_id: { type: [string, 'null'], format: uuid }
        at: { type: [string, 'null'], format: date-time }
    VerificationItemInsert:
      description: Records a verify movement that has the id of the change. A repeated insert amends the item.
      type: object
      required: [run_id, asset_id]
      properties:
        run_id: { type: string, format: uuid }
        asset_id: { type: string, format: uuid }
        found_location_id: { type: [string, 'null'], format: uuid }
        condition: { oneOf: [{ $ref: '#/components/schemas/Condition' }, { type: 'null' }] }
        is_scanned: { type: boolean }
        note: { $ref: '#/components/schemas/Note' }
        lat: { type: [number, 'null'], format: double, minimum: -90, maximum: 90 }
        lng: { type: [number, 'null'], format: double, minimum: -180, maximum: 180 }
        accuracy_m: { type: [number, 'null'], format: double, minimum: 0 }

    # Stock

    Quantity:
      description: An exact decimal with at most 12 digits before the point and 3 after it.
      type: number
      x-go-type: json.Number
    StockItem:
      type: object
      required: [id, code, name, unit, reorder_level, code_key, version]
      properties:
        id: { type: string, format: uuid }
        code: { type: string }
        name: { type: string }
        unit: { type: string }
        reorder_level: { $ref: '#/components/schemas/Quantity' }
        code_key: { type: string }
        version: { type: integer }
    StockItemInsert:
      type: object
      required: [code, name, unit]
      properties:
        code: { $ref: '#/components/schemas/Code' }
        name: { $ref: '#/components/schemas/Name' }
        unit: { $ref: '#/components/schemas/Name' }
        reorder_level: { $ref: '#/components/schemas/Quantity' }
    StockItemUpdate:
      type: object
      properties:
        code: { $ref: '#/components/schemas/Code' }
        name: { $ref: '#/components/schemas/Name' }
        unit: { $ref: '#/components/schemas/Name' }
        reorder_level: { $ref: '#/components/schemas/Quantity' }
    StockBalance:
      type: object
      required: [id, item_id, location_id, quantity]
      properties:
        id: { type: string, format: uuid }
        item_id: { type: string, format: uuid }
        location_id: { type: string, format: uuid }
        quantity: { $ref: '#/components/schemas/Quantity' }
    StockTransactionKind:
      type: string
      enum: [disburse, adjustment, receipt, transfer, reversal]
    StockTransaction:
      type: object
      required:
        [
          id,
          item_id,
          location_id,
          qty_change,
          kind,
          recipient,
          reason,
          task_id,
          take_id,
          other_location_id,
          reversed_transaction_id,
          by_user_id,
          at,
        ]
      properties:
        id: { type: string, format: uuid }
        item_id: { type: string, format: uuid }
        location_id: { type: string, format: uuid }
        qty_change: { $ref: '#/components/schemas/Quantity' }
        kind: { $ref: '#/components/schemas/StockTransactionKind' }
        recipient: { type: string }
        reason: { type: string }
        task_id: { type: [string, 'null'], format: uuid }
        take_id: { type: [string, 'null'], format: uuid }
        other_location_id: { type: [string, 'null'], format: uuid }
        reversed_transaction_id: { type: [string, 'null'], format: uuid }
        by_user_id: { type: [string, 'null'], format: uuid }
        at: { type: string, format: date-time }
    TakeStatus:
      type: string
      enum: [open, submitted, approved, rejected]
    StockTake:
      type: object
      required:
        [
          id,
          location_id,
          status,
          rejection_reason,
          created_by,
          created_at,
          submitted_at,
          approved_at,
          version,
        ]
      properties:
        id: { type: string, format: uuid }
        location_id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/TakeStatus' }
        rejection_reason: { type: [string, 'null'] }
        created_by: { type: string, format: uuid }
        created_at: { type: string, format: date-time }
        submitted_at: { type: [string, 'null'], format: date-time }
        approved_at: { type: [string, 'null'], format: date-time }
        version: { type: integer }
    StockTakeInsert:
      type: object
      required: [location_id]
      properties:
        location_id: { type: string, format: uuid }
    StockTakeUpdate:
      description: 'submitted submits an open take, and rejected cancels it. POST /stock-takes/{id}/reject returns a take to open.'
      type: object
      properties:
        status: { $ref: '#/components/schemas/TakeStatus' }
    StockCount:
      description: id is the UUIDv5 of item_id in the namespace take_id. seen_qty is the system quantity that the counter saw.
      type: object
      required: [id, take_id, item_id, system_qty, seen_qty, counted_qty, counted_by, at]
      properties:
        id: { type: string, format: uuid }
        take_id: { type: string, format: uuid }
        item_id: { type: string, format: uuid }
        system_qty: { $ref: '#/components/schemas/Quantity' }
        seen_qty: { $ref: '#/components/schemas/Quantity' }
        counted_qty: { $ref: '#/components/schemas/Quantity' }
        counted_by: { type: string, format: uuid }
        at: { type: string, format: date-time }
    StockCountInsert:
      type: object
      required: [take_id, item_id, system_qty, counted_qty]
      properties:
        take_id: { type: string, format: uuid }
        item_id: { type: string, format: uuid }
        system_qty: { $ref: '#/components/schemas/Quantity' }
        counted_qty: { $ref: '#/components/schemas/Quantity' }
    DisburseRequest:
      type: object
      required: [item_id, location_id, qty, recipient, reason]
      properties:
        id: { type: string, format: uuid }
        item_id: { type: string, format: uuid }
        location_id: { type: string, format: uuid }
        qty: { $ref: '#/components/schemas/Quantity' }
        recipient: { $ref: '#/components/schemas/Name' }
        reason: { $ref: '#/components/schemas/Note' }
        task_id: { type: [string, 'null'], format: uuid }
    ReceiveRequest:
      type: object
      required: [id, item_id, location_id, qty, reason]
      properties:
        id: { type: string, format: uuid }
        item_id: { type: string, format: uuid }
        location_id: { type: string, format: uuid }
        qty: { $ref: '#/components/schemas/Quantity' }
        reason: { $ref: '#/components/schemas/Note' }
    TransferRequest:
      type: object
      required: [id, item_id, from_location_id, to_location_id, qty]
      properties:
        id: { type: string, format: uuid }
        item_id: { type: string, format: uuid }
        from_location_id: { type: string, format: uuid }
        to_location_id: { type: string, format: uuid }
        qty: { $ref: '#/components/schemas/Quantity' }
        reason: { $ref: '#/components/schemas/Note' }
    ReverseRequest:
      type: object
      required: [id, transaction_id]
      properties:
        id: { type: string, format: uuid }
        transaction_id: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/Note' }
    StockResult:
      type: object
      required: [quantity]
      properties:
        quantity: { $ref: '#/components/schemas/Quantity' }
    RejectTakeRequest:
      type: object
      required: [reason]
      properties:
        reason: { type: string, maxLength: 10000, pattern: '\S' }

    # Import, export and labels

    ImportType:
      type: string
      enum: [assets, people, locations, stock_items]
    ImportField:
      description: What a column holds. custom is the asset's custom field whose label is the column's header.
      type: string
      enum:
        - ignored
        - custom
        - code
        - description
        - category
        - site
        - building
        - location
        - condition
        - status
        - serial_number
        - alternate_codes
        - holder
        - due_date
        - name
        - first_name
        - last_name
        - staff_number
        - email
        - parent
        - kind
        - latitude
        - longitude
        - unit
        - reorder_level
        - quantity
        - store
    DateOrder:
      type: string
      enum: [day_first, month_first]
    DecimalSeparator:
      type: string
      enum: [point, comma]
    ImportOptions:
      type: object
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/ImportType' }
        sheet: { type: string, description: The default is the first visible sheet that has rows. }
        encoding:
          { type: string, description: A WHATWG label for a CSV file that is not UTF-8 and has no BOM. }
        fields:
          description: The field of each column. Without it, columns are matched by header.
          type: array
          maxItems: 200
          items: { $ref: '#/components/schemas/ImportField' }
        date_order: { $ref: '#/components/schemas/DateOrder' }
        decimal_separator: { $ref: '#/components/schemas/DecimalSeparator' }
        language: { $ref: '#/components/schemas/Language' }
    ImportUpload:
      type: object
      required: [options, file]
      properties:
        options: { $ref: '#/components/schemas/ImportOptions' }
        file: { type: string, format: binary, description: CSV or XLSX of at most 50 MB }
    ImportColumn:
      type: object
      required: [header, sample, field]
      properties:
        header: { type: string }
        sample: { type: string }
        field: { $ref: '#/components/schemas/ImportField' }
    ImportCell:
      description: row counts from 1, as a spreadsheet shows it. column is a header, or empty for the whole row.
      type: object
      required: [row, column, value]
      properties:
        row: { type: integer }
        column: { type: string }
        value: { type: string }
    RefusalReason:
      type: string
      enum:
        - missing_value
        - too_long
        - damaged_code
        - duplicate_row
        - extra_cells
        - invalid_date
        - invalid_number
        - invalid_quantity
        - invalid_coordinate
        - invalid_choice
        - invalid_email
        - ambiguous_location
        - ambiguous_person
        - unknown_person
        - location_too_deep
        - not_a_store
        - too_many_values
        - asset_disposed
    ImportRefusal:
      type: object
      required: [cell, field, reason]
      properties:
        cell: { $ref: '#/components/schemas/ImportCell' }
        field: { $ref: '#/components/schemas/ImportField' }
        reason: { $ref: '#/components/schemas/RefusalReason' }
        limit: { type: integer }
    ImportExample:
      type: object
      required: [row, code, name]
      properties:
        row: { type: integer }
        code: { type: string }
        name: { type: string }
    ImportCounts:
      description: >-
        Each row is created, updated, unchanged or refused. kept counts the accepted rows whose custody, condition or balance
        differs from the file and stays as recorded. The rest count the records that rows refer to and that are added.
      type: object
      required: [created, updated, unchanged, refused, kept, locations, categories, people, custom_fields]
      properties:
        created: { type: integer }
        updated: { type: integer }
        unchanged: { type: integer }
        refused: { type: integer }
        kept: { type: integer }
        locations: { type: integer }
        categories: { type: integer }
        people: { type: integer }
        custom_fields: { type: integer }
    ImportReport:
      description: Rows are counted only when no field is missing and the options settle ambiguous_date and ambiguous_number.
      type: object
      required:
        [
          sheet,
          sheet_names,
          row_count,
          columns,
          available_fields,
          counts,
          created_examples,
          updated_examples,
          refusals,
        ]
      properties:
        sheet: { type: string }
        sheet_names: { type: array, items: { type: string } }
        row_count: { type: integer }
        columns: { type: array, items: { $ref: '#/components/schemas/ImportColumn' } }
        available_fields: { type: array, items: { $ref: '#/components/schemas/ImportField' } }
        missing_field: { $ref: '#/components/schemas/ImportField' }
        encoding_sample: { $ref: '#/components/schemas/ImportCell' }
        ambiguous_date: { $ref: '#/components/schemas/ImportCell' }
        ambiguous_number: { $ref: '#/components/schemas/ImportCell' }
        counts: { $ref: '#/components/schemas/ImportCounts' }
        created_examples: { type: array, items: { $ref: '#/components/schemas/ImportExample' } }
        updated_examples: { type: array, items: { $ref: '#/components/schemas/ImportExample' } }
        refusals:
          description: The first 1,000.
          type: array
          items: { $ref: '#/components/schemas/ImportRefusal' }
    ImportEvent:
      type: object
      properties:
        progress_ratio: { type: number, format: double }
        report: { $ref: '#/components/schemas/ImportReport' }
        problem: { $ref: '#/components/schemas/Problem' }
    ExportType:
      type: string
      enum: [assets, movements, run, take, stock_ledger]
    ExportFormat:
      type: string
      enum: [xlsx, csv]
    LabelKind:
      type: string
      enum: [assets, rooms, unused_codes]
    LabelLayout:
      description: The paper size and the number of labels on a sheet.
      type: string
      enum: [a4_21, a4_14, a4_65, letter_30, letter_10]
    LabelRequest:
      description: ids and location_id narrow assets and rooms. location_id includes its descendants.
      type: object
      required: [kind, layout]
      properties:
        kind: { $ref: '#/components/schemas/LabelKind' }
        layout: { $ref: '#/components/schemas/LabelLayout' }
        ids: { type: array, minItems: 1, maxItems: 5000, items: { type: string, format: uuid } }
        location_id: { type: string, format: uuid }
        count:
          {
            type: integer,
            minimum: 1,
            maximum: 5000,
            description: Of unused codes. The default is one sheet.,
          }
        skip_count:
          { type: integer, minimum: 0, maximum: 64, description: Labels already peeled off the first sheet. }
