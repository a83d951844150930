import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { FIELD_RULES } from '../../api/metadata';
import { FormFields } from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useLocale } from '../../i18n';
import type { Position } from '../../lib/geometry';
import { generateId } from '../../lib/ids';
import { useAppSelector, useHasRight, useSubmitFormMutation, useWorkspace } from '../../store/hooks';
import { selectTables } from '../../store/selectors';
import { findRecord } from '../../sync/tables';
import { closeRing, findBoundaryError } from './boundary';
import { BoundaryField } from './BoundaryField';
import { createTerritory, updateTerritory } from './mutations';
import { selectRefusedDrawings } from './selectors';

const RULES = FIELD_RULES.TerritoryInput;

interface FormValues {
  number: string;
  name: string;
  vertices: Position[];
}

type TerritoryFormParams = {
  territoryId?: string;
  /** A refused save, whose values the form opens with and which a new save replaces. */
  mutationId?: string;
};

export function TerritoryFormScreen({ route }: StaticScreenProps<TerritoryFormParams>): ReactElement {
  const { territoryId, mutationId } = route.params;
  const { engine } = useWorkspace();
  const { t } = useLocale();
  const canManage = useHasRight('territories');
  const submitMutation = useSubmitFormMutation();
  const tables = useAppSelector(selectTables);
  const territory = findRecord(tables.territories, territoryId);
  const refusedPayload = useAppSelector(selectRefusedDrawings).find(
    drawing => drawing.mutationId === mutationId,
  )?.payload;
  const initialValues = refusedPayload?.values ?? {
    ...territory,
    ...findRecord(tables.territoryGeometries, territoryId),
  };
  const form = useForm<FormValues>({
    defaultValues: {
      number: initialValues.number ?? '',
      name: initialValues.name ?? '',
      vertices: initialValues.polygon?.coordinates[0].slice(0, -1) ?? [],
    },
  });

  function checkNumber({ number }: FormValues): string | undefined {
    const other = Object.values(tables.territories).find(
      candidate =>
        candidate.id !== territoryId && candidate.number.toLowerCase() === number.trim().toLowerCase(),
    );
    return other && t('territories.errors.territory_number_taken', { otherNumber: other.number });
  }

  function checkBoundary(vertices: Position[]): string | undefined {
    const error = findBoundaryError(vertices, tables, territoryId);
    return error && t(`territories.errors.${error.code}`, { otherNumber: error.otherNumber });
  }

  async function saveTerritory({ number, name, vertices }: FormValues): Promise<boolean> {
    const polygon = { type: 'Polygon' as const, coordinates: [closeRing(vertices)] };
    const isSaved = await submitMutation(territoryId ? updateTerritory : createTerritory, {
      id: territoryId ?? refusedPayload?.id ?? generateId(),
      values: { number: number.trim(), name: name.trim(), polygon },
    });
    if (isSaved && mutationId) {
      await engine.discard(mutationId);
    }
    return isSaved;
  }

  if (!canManage || (territoryId && !territory)) {
    return <UnavailableScreen reason={canManage ? 'missing' : 'forbidden'} />;
  }
  return (
    <FormScreen
      form={form}
      title={t(territoryId ? 'territories.edit' : 'territories.add')}
      onSubmit={saveTerritory}
    >
      <Controller
        control={form.control}
        name="vertices"
        rules={{ validate: checkBoundary }}
        render={({ field, fieldState }) => (
          <BoundaryField
            territoryId={territoryId}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormFields
        form={form}
        fields={[
          {
            kind: 'text',
            name: 'number',
            label: t('territories.number'),
            rules: RULES.number,
            validate: checkNumber,
            input: { autoCapitalize: 'characters' },
          },
          {
            kind: 'text',
            name: 'name',
            label: t('territories.name'),
            rules: RULES.name,
            input: { autoCapitalize: 'words' },
          },
        ]}
      />
    </FormScreen>
  );
}
