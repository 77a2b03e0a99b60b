import {
  buildStockCall,
  findLedgerFormErrors,
  selectDestinationId,
  selectSource,
  type LedgerForm,
} from '@/domain/stock/ledger-form';

const DISBURSEMENT: LedgerForm = {
  kind: 'disburse',
  callId: 'call',
  taskId: null,
  itemId: 'seal',
  sourceId: 'depot',
  destinationId: null,
  quantityText: '1,5',
  recipientId: 'priya',
  recipientName: 'Priya Nair',
  reason: ' Repair ',
  available: 5,
};

describe('buildStockCall', () => {
  it('builds a disbursement with the id of the form', () => {
    expect(buildStockCall(DISBURSEMENT)).toEqual({
      kind: 'disburse',
      body: {
        id: 'call',
        item_id: 'seal',
        location_id: 'depot',
        qty: 1.5,
        recipient: 'Priya Nair',
        reason: 'Repair',
        task_id: null,
      },
    });
  });

  it.each<Partial<LedgerForm>>([
    { quantityText: '5.001' },
    { recipientName: null },
    { reason: ' ' },
    { kind: 'transfer' },
  ])('builds nothing with %j', (values) => {
    expect(buildStockCall({ ...DISBURSEMENT, ...values })).toBeNull();
  });
});

describe('findLedgerFormErrors', () => {
  it('accepts exactly the available quantity', () => {
    expect(findLedgerFormErrors({ ...DISBURSEMENT, quantityText: '5' }).quantityError).toBeNull();
  });

  it('does not limit a receipt to the available quantity', () => {
    expect(
      findLedgerFormErrors({ ...DISBURSEMENT, kind: 'receive', quantityText: '6' }).quantityError,
    ).toBeNull();
  });
});

describe('selectDestinationId', () => {
  it('keeps the chosen store', () => {
    expect(selectDestinationId(['depot', 'annex', 'van'], 'depot', 'van')).toBe('van');
  });

  it('selects the only store other than the source', () => {
    expect(selectDestinationId(['depot', 'annex'], 'depot', null)).toBe('annex');
  });

  it('selects nothing among several stores', () => {
    expect(selectDestinationId(['depot', 'annex'], null, null)).toBeNull();
  });

  it('never selects the source', () => {
    expect(selectDestinationId(['depot'], 'depot', 'depot')).toBeNull();
  });
});

describe('selectSource', () => {
  const balances = [
    { id: '1', item_id: 'seal', location_id: 'depot', quantity: 9 },
    { id: '2', item_id: 'seal', location_id: 'annex', quantity: 2 },
    { id: '3', item_id: 'seal', location_id: 'van', quantity: 0 },
  ];

  it('takes the first preferred store that has stock', () => {
    expect(selectSource(balances, ['van', 'annex'])?.location_id).toBe('annex');
  });

  it('takes the first store without a preference', () => {
    expect(selectSource(balances, [])?.location_id).toBe('depot');
  });
});
