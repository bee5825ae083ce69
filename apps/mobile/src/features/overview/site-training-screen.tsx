import { listSiteTrainingEndpoint, type MemberTraining } from '@car-wash/domain';
import { router, useLocalSearchParams } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';
import { useStrings } from '../../i18n';
import { Avatar, Button, EmptyState, Pill, ProgressRing, QueryList, Row, Screen, SIZE, Text } from '../../ui';
import { RoleGuard, useCurrentSite, useEndpointQuery, useSiteName } from '../session';
import { overviewStrings } from './strings';

function MemberTrainingRow({ training }: { training: MemberTraining }): ReactElement {
  const t = useStrings(overviewStrings);
  const { member, assignedCount, passedCount, overdueCount, unfinishedTitles } = training;
  const hasPassedAll = passedCount === assignedCount;
  return (
    <Row
      leading={<Avatar member={member} />}
      title={member.name}
      caption={hasPassedAll ? t('allPassed') : t('unfinishedCourses', { titles: unfinishedTitles.join(' · ') })}
      captionColor={hasPassedAll ? 'success' : 'textMuted'}

      trailing={
        <ProgressRing
          size={SIZE.minTouchTarget}
          fraction={passedCount / assignedCount}
          color={hasPassedAll ? 'success' : 'primary'}
        >
          <Text variant="label" isTabular maxFontSizeMultiplier={1.2}>{`${passedCount}/${assignedCount}`}</Text>
        </ProgressRing>
      }
    >
      {overdueCount > 0 && <Pill tone="warning" label={t('overdueTraining', { count: overdueCount })} />}
    </Row>
  );
}

function SiteTrainingList(): ReactElement {
  const t = useStrings(overviewStrings);
  const getSiteName = useSiteName();
  const { site } = useCurrentSite();
  const { siteId = site.id } = useLocalSearchParams<{ siteId?: string }>();
  const query = useEndpointQuery(listSiteTrainingEndpoint, { siteId });
  return (
    <Screen
      title={t('training')}
      subtitle={getSiteName(siteId)}
      isScrollable={false}
      footer={<Button label={t('openCourses')} onPress={() => router.push('/courses')} />}
    >
      <QueryList
        query={query}
        getItems={({ members }) => members.map((training) => ({ ...training, id: training.member.id }))}
        renderItem={(training) => <MemberTrainingRow training={training} />}
        empty={<EmptyState icon={GraduationCap} title={t('noAssignments')} />}
      />
    </Screen>
  );
}

export function SiteTrainingScreen(): ReactElement {
  return (
    <RoleGuard minimumRole="manager">
      <SiteTrainingList />
    </RoleGuard>
  );
}
