import { nameSchema, type IncidentPerson } from '@car-wash/domain';
import Plus from 'lucide-react-native/icons/plus';
import UserRound from 'lucide-react-native/icons/user-round';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { commonStrings, useStrings } from '../../i18n';
import {
  Avatar,
  Button,
  Field,
  FormField,
  HStack,
  IconButton,
  IconTile,
  Row,
  RowGroup,
  SelectSheet,
  Sheet,
  SubmitButton,
  TextField,
  useZodForm,
  type BoundField,
  type RowProps,
} from '../../ui';
import { useMemberOptions, useSiteMembers } from '../session';
import { incidentStrings } from './strings';

const otherPersonSchema = z.object({ name: nameSchema });

export function PersonRow({ person, trailing }: { person: IncidentPerson } & Pick<RowProps, 'trailing'>): ReactElement {
  const leading = person.memberId ? (
    <Avatar member={{ name: person.name, photo: null }} />
  ) : (
    <IconTile icon={UserRound} tone="neutral" />
  );
  return <Row leading={leading} title={person.name} trailing={trailing} />;
}

function OtherPersonSheet({ onAdd, onClose }: { onAdd: (name: string) => void; onClose: () => void }): ReactElement {
  const t = useStrings(incidentStrings);
  const tCommon = useStrings(commonStrings);
  const form = useZodForm(otherPersonSchema, { name: '' });

  function addPerson({ name }: { name: string }): void {
    onAdd(name);
    onClose();
  }

  return (
    <Sheet
      title={t('addSomeoneElse')}
      onClose={onClose}
      footer={<SubmitButton form={form} submitLabel={tCommon('add')} onSubmit={addPerson} />}
    >
      <FormField form={form} name="name">
        {(field) => (
          <TextField
            {...field}
            label={t('personName')}
            autoFocus
            autoComplete="off"
            returnKeyType="done"
            onSubmitEditing={() => form.submit(addPerson)}
          />
        )}
      </FormField>
    </Sheet>
  );
}

export function PeopleField({
  siteId,
  value: people,
  onChange,
  ...field
}: BoundField<IncidentPerson[]> & { siteId: string }): ReactElement {
  const t = useStrings(incidentStrings);
  const tCommon = useStrings(commonStrings);
  const members = useSiteMembers(siteId);
  const memberOptions = useMemberOptions(members);
  const [openSheet, setOpenSheet] = useState<'coworker' | 'other' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const removePerson = (person: IncidentPerson): void => onChange(people.filter((other) => other !== person));

  function toggleCoworker(memberId: string): void {
    const listedPerson = people.find((person) => person.memberId === memberId);
    const member = members.find(({ id }) => id === memberId);
    if (listedPerson) removePerson(listedPerson);
    else if (member) onChange([...people, { memberId, name: member.name }]);
  }

  return (
    <Field {...field} label={t('people')} isOptional>
      {people.length > 0 && (
        <RowGroup>
          {people.map((person, index) => (
            <PersonRow
              key={index}
              person={person}
              trailing={
                <IconButton
                  icon={X}
                  color="textMuted"
                  label={t('removePerson', { name: person.name })}
                  onPress={() => removePerson(person)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      <HStack wraps align="stretch">
        <Button
          fills
          variant="secondary"
          size="compact"
          icon={Plus}
          label={t('coworker')}
          onPress={() => setOpenSheet('coworker')}
        />
        <Button
          fills
          variant="secondary"
          size="compact"
          icon={Plus}
          label={t('someoneElse')}
          onPress={() => setOpenSheet('other')}
        />
      </HStack>
      {openSheet === 'coworker' && (
        <SelectSheet
          title={t('addCoworker')}
          role="checkbox"
          options={memberOptions}
          selectedValues={people.flatMap(({ memberId }) => memberId ?? [])}
          onSelect={toggleCoworker}
          onClose={closeSheet}
          footer={<Button label={tCommon('done')} onPress={closeSheet} />}
        />
      )}
      {openSheet === 'other' && (
        <OtherPersonSheet onAdd={(name) => onChange([...people, { memberId: null, name }])} onClose={closeSheet} />
      )}
    </Field>
  );
}
