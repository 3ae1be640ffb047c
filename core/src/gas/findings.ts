export type Warning = 'none' | 'amber' | 'red';

const LEVELS = {
  no_safe_nitrox: 'red',
  hypoxic: 'red',
  ppo2_above_1_6: 'red',
  reserve_exceeds_fill: 'red',
  ppo2_above_1_4: 'amber',
  beyond_mod: 'amber',
  end_above_limit: 'none',
  small_reserve: 'none',
  direct_ascent: 'none',
} as const satisfies Record<string, Warning>;

/** Something to tell the diver, with the figures that its sentence needs. */
export interface Finding {
  code: keyof typeof LEVELS;
  values?: Record<string, number>;
}

export interface Verdict {
  warning: Warning;
  /** Why the warning is amber or red. */
  reasons: Finding[];
  /** Advice that leaves the colour alone. */
  notes: Finding[];
}

export const levelOf = ({ code }: Finding): Warning => LEVELS[code];

export function verdictOf(findings: Finding[]): Verdict {
  const levels = findings.map(levelOf);
  return {
    warning: (['red', 'amber'] as const).find((level) => levels.includes(level)) ?? 'none',
    reasons: findings.filter((finding) => levelOf(finding) !== 'none'),
    notes: findings.filter((finding) => levelOf(finding) === 'none'),
  };
}
