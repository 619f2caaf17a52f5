import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldRow, FormField, useFormatter } from '../../../shared/ui';
import type { ProjectForm } from '../hooks/useProjectForm';
import { CoverField } from './CoverField';
import { PlaceHint } from './PlaceHint';

export function ProjectFormFields({
  form,
}: {
  form: ProjectForm;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  return (
    <>
      <CoverField
        project={form.project}
        change={form.cover}
        onChange={form.setCover}
      />
      <FormField
        control={form.control}
        name="name"
        label={t('projects.form.name')}
        placeholder={t('projects.form.nameExample')}
        isRequired
        {...form.leadsTo('city')}
      />
      <FieldRow>
        <FormField
          control={form.control}
          name="city"
          label={t('projects.form.city')}
          autoComplete="postal-address-locality"
          autoCapitalize="words"
          {...form.leadsTo('surfaceM2')}
        />
        <FormField
          control={form.control}
          name="surfaceM2"
          label={t('projects.form.surface')}
          suffix={format.unit('m2')}
          inputMode="decimal"
        />
      </FieldRow>
      <PlaceHint typedPlace={form.watch('city')} />
      <FormField
        control={form.control}
        name="budget"
        label={t('projects.form.budget')}
        suffix={`€ ${t('projects.exclVat')}`}
        inputMode="decimal"
      />
    </>
  );
}
