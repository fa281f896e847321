import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { FigureTile } from '@/components/ui/figure-tile';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import type { Accent } from '@/constants/theme';
import { joinFacts } from '@domain/rules/words';
import { ROW_OUTCOMES, type RowOutcome, type RowReport } from '@domain/schemas/import';

const FIRST_SHOWN = 3;
const MORE_SHOWN = 50;

const OUTCOMES: Record<RowOutcome, { planned: string; done: string; accent: Accent }> = {
  added: { planned: 'New', done: 'Added', accent: 'teal' },
  matched: { planned: 'Matched', done: 'Matched', accent: 'sky' },
  refused: { planned: 'Refused', done: 'Refused', accent: 'red' },
};

type RowReportsProps = { rows: RowReport[]; tense: 'planned' | 'done' };

/** The three counts, which add up to the file's rows, and the rows behind the chosen one. */
export function RowReports({ rows, tense }: RowReportsProps) {
  const [view, setView] = useState<{ outcome?: RowOutcome; count: number }>({ count: FIRST_SHOWN });
  const rowsOf = (outcome?: RowOutcome) => rows.filter((row) => row.outcome === outcome);
  // Refusals need reading most, so they show until another count is chosen.
  const chosen = [view.outcome, 'refused' as const, ...ROW_OUTCOMES].find(
    (outcome) => rowsOf(outcome).length > 0,
  );
  const listed = rowsOf(chosen);
  const hiddenCount = listed.length - view.count;

  return (
    <View className="gap-2">
      <View role="radiogroup" aria-label="Rows" className="flex-row flex-wrap gap-2">
        {ROW_OUTCOMES.map((outcome) => (
          <FigureTile
            key={outcome}
            kind="radio"
            label={OUTCOMES[outcome][tense]}
            figure={rowsOf(outcome).length.toLocaleString('en')}
            accent={rowsOf(outcome).length > 0 ? OUTCOMES[outcome].accent : 'soft'}
            isOn={outcome === chosen}
            onPress={() => setView({ outcome, count: FIRST_SHOWN })}
            className="grow"
          />
        ))}
      </View>
      <RowGroup>
        {listed.slice(0, view.count).map(({ row, outcome, title, note }) => (
          <GroupRow
            key={row}
            title={title}
            caption={joinFacts(outcome !== 'added' && `Row ${row}`, note)}
          />
        ))}
        {hiddenCount > 0 && (
          <Button
            look="text"
            label={`Show ${Math.min(hiddenCount, MORE_SHOWN)} more`}
            onPress={() => setView({ outcome: chosen, count: view.count + MORE_SHOWN })}
          />
        )}
      </RowGroup>
    </View>
  );
}
