import { incidentStageSchema, listIncidentsEndpoint, type IncidentStage } from '@car-wash/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useStrings } from '../../i18n';
import { Button, EmptyState, QueryList, Screen, Segments } from '../../ui';
import { useEndpointQuery, useSiteName } from '../session';
import { IncidentRow } from './incident-summary';
import { incidentStrings } from './strings';

export function IncidentListScreen(): ReactElement {
  const t = useStrings(incidentStrings);
  const { siteId } = useLocalSearchParams<{ siteId?: string }>();
  const getSiteName = useSiteName();
  const [stage, setStage] = useState<IncidentStage>('open');
  const query = useEndpointQuery(listIncidentsEndpoint, { stage, siteId });
  const stageChoices = incidentStageSchema.options.map((value) => ({ value, label: t(`${value}Stage`) }));

  return (
    <Screen
      title={t('incidents')}
      subtitle={siteId && getSiteName(siteId)}
      isScrollable={false}
      toolbar={<Segments choices={stageChoices} value={stage} onChange={setStage} />}
      footer={<Button icon={Plus} label={t('newIncident')} onPress={() => router.push('/incidents/new')} />}
    >
      <QueryList
        query={query}
        getItems={(page) => page.items}
        renderItem={(incident) => <IncidentRow incident={incident} />}
        empty={<EmptyState icon={ShieldCheck} title={t(stage === 'open' ? 'noOpenIncidents' : 'noClosedIncidents')} />}
      />
    </Screen>
  );
}
