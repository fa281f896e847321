import { Screen } from '@/components/layout/screen';
import { IconButton } from '@/components/ui/icon-button';
import { RowCard } from '@/components/ui/row-card';
import { usePendingActions } from '@/hooks/actions/use-pending-actions';
import { useGo } from '@/hooks/use-go';
import { useStudio } from '@/hooks/use-studio';
import { countOf, firstName } from '@domain/rules/words';

export function HomeScreen() {
  const { me, studio } = useStudio();
  const { mine } = usePendingActions();
  const go = useGo();

  return (
    <Screen
      eyebrow={studio.name}
      title={`Hello, ${firstName(me.name)}`}
      actions={
        <IconButton
          icon="settings-outline"
          label="Open settings"
          onPress={() => go.to('settings')}
        />
      }
    >
      <RowCard
        icon="hand-left-outline"
        accent="gold"
        title={countOf(mine.length, 'pending approval')}
        onPress={() => go.to('approvals')}
      />
    </Screen>
  );
}
