import { View } from 'react-native';

import { ChooseFile } from '@/components/import/choose-file';
import { ImportFooter } from '@/components/import/import-footer';
import { ImportReview } from '@/components/import/import-review';
import { RecentImports } from '@/components/import/recent-imports';
import { RowReports } from '@/components/import/row-reports';
import { Screen } from '@/components/layout/screen';
import { Notice } from '@/components/ui/notice';
import { useImportFlow } from '@/hooks/import/use-import-flow';
import { usePagedRecords } from '@/hooks/use-paged-records';
import { useStudio } from '@/hooks/use-studio';
import { classNames } from '@/utils/class-names';

const RECENT_COUNT = 10;

type ImportScreenProps = { firstList?: string };

export function ImportScreen({ firstList }: ImportScreenProps) {
  const { me } = useStudio();
  const flow = useImportFlow();
  const imports = usePagedRecords('imports', { where: [['userId', '==', me.id]] }, RECENT_COUNT);
  const { draft } = flow;
  const problem = flow.problem ? <Notice message={flow.problem} /> : null;

  if (!draft) {
    return (
      <Screen key="choose" title="Import" backTo="crm">
        {problem}
        <ChooseFile firstList={firstList} isBusy={flow.isReading} onChoose={flow.chooseFile} />
        <RecentImports imports={imports.records} />
      </Screen>
    );
  }

  const { request, preview, result } = draft;
  const progress = imports.records.find(({ id }) => id === request.importId);
  const isBusy = flow.isReading || flow.importing.isBusy;

  // Each step has its own key, so that it starts scrolled to the top.
  return (
    <Screen
      key={result ? 'result' : 'review'}
      eyebrow={`Import ${request.choices.list}`}
      title={request.fileName}
      backTo="crm"
      footer={
        <>
          {problem}
          <ImportFooter flow={flow} draft={draft} progress={progress} />
        </>
      }
    >
      {result ? (
        <>
          <Notice
            accent="teal"
            icon="checkmark-circle-outline"
            message={
              progress?.total === 0
                ? 'Nothing needed changing.'
                : 'The import is finished. You can undo it for 24 hours.'
            }
          />
          <RowReports rows={result} tense="done" />
        </>
      ) : (
        <View
          aria-busy={isBusy}
          className={classNames('gap-5', isBusy && 'pointer-events-none opacity-60')}
        >
          <ImportReview choices={request.choices} preview={preview} onChange={flow.revise} />
        </View>
      )}
    </Screen>
  );
}
