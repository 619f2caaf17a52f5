import type { WorkPackage } from '@aplomb/core';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import {
  BackHeader,
  Button,
  ButtonRow,
  CONTENT_COLUMN,
  IconButton,
  Screen,
} from '../../../../shared/ui';
import { usePackageScreen } from '../../hooks/usePackageScreen';
import { PricingFooter } from '../PricingFooter';
import { DescriptionCard } from './DescriptionCard';
import { ItemRow, ItemsHeading } from './ItemRows';
import { PackageSheets } from './PackageSheets';

export function PackageView({
  workPackage,
}: {
  workPackage: WorkPackage;
}): ReactElement {
  const { t } = useTranslation();
  const screen = usePackageScreen(workPackage);
  const { items, previous, next, openSheet } = screen;

  const editButton = (
    <IconButton
      icon={Pencil}
      label={t('plans.package.edit')}
      isDisabled={workPackage.state === 'proposed'}
      onPress={() => openSheet({ kind: 'description' })}
    />
  );
  const top = (
    <>
      <DescriptionCard screen={screen} />
      <ItemsHeading />
    </>
  );
  const bottom = (
    <View className="gap-3">
      <View className="items-start rounded-b-2xl border-x border-b border-border bg-card px-4 py-0.5">
        <Button
          variant="link"
          size="sm"
          icon={Plus}
          label={t('plans.package.addItem')}
          onPress={() => openSheet({ kind: 'newItem' })}
        />
      </View>
      <ButtonRow>
        {previous && (
          <Button
            variant="secondary"
            size="sm"
            label={t('plans.package.previous')}
            onPress={() => screen.show(previous)}
          />
        )}
        {next && (
          <Button
            variant="secondary"
            size="sm"
            label={t('plans.package.next')}
            onPress={() => screen.show(next)}
          />
        )}
      </ButtonRow>
    </View>
  );

  return (
    <Screen
      header={
        <BackHeader
          title={workPackage.name}
          subtitle={screen.subtitle}
          action={editButton}
        />
      }
      footer={items.length > 0 && <PricingFooter items={items} />}
    >
      <FlatList
        data={items}
        renderItem={({ item }) => (
          <ItemRow
            item={item}
            onPress={() => openSheet({ kind: 'item', item })}
          />
        )}
        ListHeaderComponent={top}
        ListFooterComponent={bottom}
        contentContainerClassName={`${CONTENT_COLUMN} pb-6 pt-1`}
      />
      <PackageSheets screen={screen} />
    </Screen>
  );
}
