import { View } from 'react-native';

import { ApprovalRow } from '@/components/actions/approval-row';
import { LeadRow } from '@/components/crm/lead-row';
import { HomeFigures } from '@/components/home/home-figures';
import { HomeList } from '@/components/home/home-list';
import { LateInvoices } from '@/components/home/late-invoices';
import { NextDeadlineRow } from '@/components/home/next-deadline-row';
import { OverdueBanner } from '@/components/home/overdue-banner';
import { FirstSteps } from '@/components/people/first-steps';
import { DeadlineRow } from '@/components/planning/deadline-row';
import { ShortcutRow } from '@/components/ui/shortcut-row';
import { useOverview } from '@/hooks/home/use-overview';
import { useGo } from '@/hooks/use-go';
import { useIsWide } from '@/hooks/use-is-wide';
import { useNow } from '@/hooks/use-now';
import { useSections } from '@/hooks/use-sections';
import { useStudio } from '@/hooks/use-studio';
import { UPCOMING_DAYS } from '@domain/queries/deadlines';

const IN_HEADER = ['notifications', 'settings'];

// A component of its own, since `useSections` draws again at every move around the app.
function Shortcuts() {
  const sections = useSections().filter(({ isTab, route }) => !isTab && !IN_HEADER.includes(route));
  return <ShortcutRow shortcuts={sections} />;
}

export function HomeOverview() {
  const { isStudioOwner } = useStudio();
  const overview = useOverview();
  const isWide = useIsWide();
  const nowMs = useNow();
  const go = useGo();
  const columnClasses = isWide ? 'flex-1 gap-5' : 'gap-5';

  return (
    <>
      <View className="gap-2">
        <HomeFigures overview={overview} />
        {!isWide && <Shortcuts />}
      </View>
      <View className={isWide ? 'flex-row gap-5' : 'gap-5'}>
        <View className={columnClasses}>
          <OverdueBanner deadlines={overview.overdue} />
          <FirstSteps />
          <HomeList
            {...overview.upcoming}
            title={`Next ${UPCOMING_DAYS} days`}
            shownMax={5}
            renderRow={(deadline, index) =>
              index === 0 ? (
                <NextDeadlineRow deadline={deadline} />
              ) : (
                <DeadlineRow deadline={deadline} />
              )
            }
            empty={{
              icon: 'calendar-outline',
              message: 'Nothing is due.',
              label: 'Plan something',
              onPress: () => go.to('planning/new'),
            }}
          />
        </View>
        <View className={columnClasses}>
          <HomeList
            {...overview.approvals}
            title="Pending approvals"
            shownMax={3}
            renderRow={(request) => <ApprovalRow request={request} nowMs={nowMs} />}
          />
          {isStudioOwner && <LateInvoices />}
          <HomeList
            {...overview.newLeads}
            title="New leads this week"
            shownMax={3}
            renderRow={(lead) => <LeadRow lead={lead} />}
            empty={{
              icon: 'flash-outline',
              message: 'No enquiries since Monday.',
              label: 'Add an enquiry',
              onPress: () => go.to('crm/leads/new'),
            }}
          />
        </View>
      </View>
    </>
  );
}
