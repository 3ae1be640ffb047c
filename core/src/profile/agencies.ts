import type { Rank } from './kinds';

/** A card's rank, its name, and other names that divers know it by. */
export type LevelEntry = readonly [rank: Rank | null, name: string, ...aliases: string[]];

const OPEN_WATER: LevelEntry = [2, 'Open Water Diver', 'OW', 'OWD', 'Open Water Scuba Diver'];
const ADVANCED: LevelEntry = [3, 'Advanced Open Water Diver', 'AOW', 'AOWD', 'Advanced'];
const RESCUE: LevelEntry = [4, 'Rescue Diver', 'Rescue Scuba Diver'];
const DIVEMASTER: LevelEntry = [5, 'Divemaster', 'DM'];
const ASSISTANT: LevelEntry = [5, 'Assistant Instructor', 'AI'];
const INSTRUCTOR: LevelEntry = [
  6,
  'Instructor',
  'Open Water Instructor',
  'Open Water Scuba Instructor',
  'OWI',
  'OWSI',
];

/**
 * Model-compiled from ISO 24801/24802 summaries and club crossover lists, lowest first. A card
 * that agencies dispute takes the lower rank. A rank is no permission to dive to any depth.
 */
export const AGENCY_LEVELS = {
  PADI: [
    [1, 'Scuba Diver'],
    OPEN_WATER,
    ADVANCED,
    RESCUE,
    [4, 'Master Scuba Diver', 'Master Diver', 'MSD'],
    DIVEMASTER,
    ASSISTANT,
    INSTRUCTOR,
  ],
  SSI: [
    [1, 'Scuba Diver'],
    OPEN_WATER,
    [3, 'Advanced Adventurer', 'Advanced Adventure'],
    ADVANCED,
    [4, 'Diver Stress & Rescue', 'Rescue Diver'],
    [4, 'Master Diver'],
    [5, 'Dive Guide'],
    DIVEMASTER,
    ASSISTANT,
    INSTRUCTOR,
  ],
  SDI: [
    OPEN_WATER,
    [3, 'Advanced Adventure Diver', 'Advanced Adventurer', 'Advanced Open Water', 'Advanced'],
    RESCUE,
    [4, 'Master Scuba Diver', 'Master Diver'],
    DIVEMASTER,
    ASSISTANT,
    INSTRUCTOR,
  ],
  NAUI: [
    [2, 'Scuba Diver', 'Open Water', 'Open Water Scuba Diver'],
    [3, 'Advanced Scuba Diver', 'Advanced', 'Advanced Open Water'],
    [3, 'Master Scuba Diver', 'Master Diver'],
    RESCUE,
    DIVEMASTER,
    INSTRUCTOR,
  ],
  CMAS: [
    [2, '1★ Diver', 'P1'],
    [3, '2★ Diver', 'P2'],
    [5, '3★ Diver', 'P3'],
    [5, '4★ Diver', 'P4'],
    [5, '1★ Instructor', 'Instructor 1★', 'M1'],
    [6, '2★ Instructor', 'Instructor 2★', 'M2'],
    [6, '3★ Instructor', 'Instructor 3★', 'M3'],
  ],
  BSAC: [
    [1, 'Discovery Diver'],
    [2, 'Ocean Diver'],
    [3, 'Advanced Ocean Diver'],
    [4, 'Sports Diver', 'Sport Diver'],
    [5, 'Dive Leader'],
    [5, 'Advanced Diver'],
    [5, 'First Class Diver'],
    [6, 'Open Water Instructor', 'OWI'],
    [6, 'Advanced Instructor'],
    [6, 'National Instructor'],
  ],
  GUE: [
    [2, 'Rec 1', 'Recreational 1', 'Recreational Diver Level 1'],
    [3, 'Rec 2', 'Recreational 2', 'Recreational Diver Level 2'],
    [4, 'Rec 3', 'Recreational 3', 'Recreational Diver Level 3'],
    DIVEMASTER,
    INSTRUCTOR,
  ],
  RAID: [
    [2, 'Open Water 20', 'Open Water', 'OW20'],
    [3, 'Explorer 30'],
    [3, 'Advanced 35'],
    [4, 'Master Rescue', 'Rescue'],
    DIVEMASTER,
    INSTRUCTOR,
  ],
  FFESSM: [
    [1, 'N1', 'Niveau 1'],
    [2, 'PA20'],
    [3, 'N2', 'Niveau 2'],
    [4, 'N3', 'Niveau 3'],
    [5, 'N4', 'Niveau 4', 'Guide de palanquée'],
    [5, 'E2'],
    [6, 'MF1'],
    [6, 'MF2'],
  ],
} satisfies Record<string, LevelEntry[]>;

export type Agency = keyof typeof AGENCY_LEVELS;
export const AGENCIES = Object.keys(AGENCY_LEVELS) as Agency[];

/** Specialties and technical cards, which every agency issues and which carry no rank. */
export const SPECIALTIES: LevelEntry[] = [
  [null, 'Nitrox', 'Enriched Air', 'Enriched Air Nitrox', 'EAN', 'EANx'],
  [null, 'Deep'],
  [null, 'Wreck'],
  [null, 'Night'],
  [null, 'Dry Suit'],
  [null, 'Sidemount'],
  [null, 'Cave'],
  [null, 'Trimix'],
];
