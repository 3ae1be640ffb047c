export const DOCUMENT_KINDS = ['medical', 'insurance', 'logbook', 'other'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const EQUIPMENT_KINDS = [
  'regulator',
  'bcd',
  'computer',
  'cylinder',
  'suit',
  'other',
] as const;
export type EquipmentKind = (typeof EQUIPMENT_KINDS)[number];

export const RANKS = [1, 2, 3, 4, 5, 6] as const;
export type Rank = (typeof RANKS)[number];
