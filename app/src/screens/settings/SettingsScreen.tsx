import { timeZonesNames } from '@vvo/tzdb';
import { Columns } from '../../ui/Columns';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { BANK_FIELD_NAMES, BankFields } from './BankFields';
import { RATE_FIELD_NAMES, RateFields } from './RateFields';
import { SettingsLinks } from './SettingsLinks';
import { useSettingsForm } from './useSettingsForm';

const timeZoneOptions = timeZonesNames.map((name) => ({
  value: name,
  label: name.replaceAll('_', ' '),
}));

export function SettingsScreen() {
  const { form, errorMessage } = useSettingsForm();
  return (
    <form.AppForm>
      <Screen
        title="Settings"
        errorMessage={errorMessage}
        actions={<form.SubmitButton label="Save" />}
      >
        <Columns>
          <>
            <Section title="Your bank" gap="lg">
              <BankFields form={form} fields={BANK_FIELD_NAMES} />
              <form.AppField name="timeZone">
                {(field) => (
                  <field.PickerField
                    label="Time zone"
                    hint="Decides when a day and a month end, on every device."
                    options={timeZoneOptions}
                  />
                )}
              </form.AppField>
            </Section>
            <Section title="Interest" gap="lg">
              <RateFields form={form} fields={RATE_FIELD_NAMES} />
              <form.Field name="autoInterest">
                {(field) => (
                  <SwitchRow
                    label="Pay interest automatically"
                    description="On the 4th of each month, for the month before."
                    value={field.state.value}
                    onChange={field.handleChange}
                  />
                )}
              </form.Field>
            </Section>
          </>
          <SettingsLinks />
        </Columns>
      </Screen>
    </form.AppForm>
  );
}
