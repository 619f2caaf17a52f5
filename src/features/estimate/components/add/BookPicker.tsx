import { lineTotal, type PricingContext } from '@aplomb/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import {
  Amount,
  Caption,
  SearchField,
  SelectField,
  Text,
  useFormatter,
} from '../../../../shared/ui';
import { useBookPicker } from '../../hooks/useBookPicker';
import { DraftLineSheet } from '../DraftLineSheet';
import { LineFigures } from '../LineSources';

interface Props {
  context: PricingContext;
  onAdded: () => void;
}

export function BookPicker({ context, onAdded }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  // The sheet stays at its full height, so that the search field does not move with the results.
  const minHeight = useWindowDimensions().height;
  const picker = useBookPicker(context, onAdded);
  const { chosen, offers } = picker;
  return (
    <View className="gap-3" style={{ minHeight }}>
      <SelectField label={t('estimate.form.zone')} {...picker.zone} />
      <SearchField
        label={t('prices.search')}
        value={picker.search}
        onChange={picker.setSearch}
      />
      {!picker.isSearching && <Caption>{t('estimate.book.usual')}</Caption>}
      {offers.length === 0 && (
        <Text tone="muted">{t('estimate.book.noMatch')}</Text>
      )}
      <View>
        {offers.map(line => (
          <Pressable
            key={line.serviceCode}
            role="button"
            onPress={() => picker.choose(line)}
            className="flex-row gap-3 border-t border-border py-2.5 active:opacity-60"
          >
            <View className="flex-1">
              <Text weight="medium">{line.label}</Text>
              <LineFigures line={line} />
            </View>
            <Amount>{format.money(lineTotal(line))}</Amount>
          </Pressable>
        ))}
      </View>
      {chosen && (
        <DraftLineSheet
          line={chosen}
          title={t('estimate.book.newLineIn', { zone: picker.zoneName })}
          saveLabel={t('estimate.book.add')}
          onSave={changes => picker.add({ ...chosen, ...changes })}
          onClose={() => picker.choose(undefined)}
        />
      )}
    </View>
  );
}
