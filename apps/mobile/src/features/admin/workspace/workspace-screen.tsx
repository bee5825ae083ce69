import type { ReactElement } from 'react';
import { commonStrings, useStrings } from '../../../i18n';
import { RoleGuard } from '../../session';
import { adminStrings } from '../strings';
import { useSavedExit } from '../use-saved-exit';
import { WorkspaceForm } from './workspace-form';

function WorkspaceEditor(): ReactElement {
  const t = useStrings(adminStrings);
  const tCommon = useStrings(commonStrings);
  return <WorkspaceForm title={t('business')} submitLabel={tCommon('save')} onSaved={useSavedExit()} />;
}

export function WorkspaceScreen(): ReactElement {
  return (
    <RoleGuard minimumRole="owner">
      <WorkspaceEditor />
    </RoleGuard>
  );
}
