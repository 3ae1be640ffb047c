import type { Diver } from '@dive/core/friends';
import type { ReactNode } from 'react';
import { Card, SectionLabel } from '@/components';
import { StandingRow } from '../StandingRow';

interface DiverGroupProps<Known> {
  label: string;
  /** The whole list's size, of which `divers` may be the first page. */
  count?: number;
  divers: Known[];
  captionOf?(diver: Known): string;
  chatOnly?: boolean;
  /** Stands under the rows. */
  children?: ReactNode;
}

/** Divers in one card under a label. With none, it takes no room. */
export function DiverGroup<Known extends Diver>({
  label,
  count,
  divers,
  captionOf,
  chatOnly,
  children,
}: DiverGroupProps<Known>): ReactNode {
  if (divers.length === 0) return null;
  return (
    <>
      <SectionLabel>{count ? `${label} · ${count}` : label}</SectionLabel>
      <Card>
        {divers.map((diver) => (
          <StandingRow
            key={diver.id}
            diver={diver}
            caption={captionOf?.(diver)}
            chatOnly={chatOnly}
          />
        ))}
        {children}
      </Card>
    </>
  );
}
