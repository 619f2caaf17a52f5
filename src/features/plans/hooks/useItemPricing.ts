import { isPriced, type LineItem } from '@aplomb/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  useAppNavigation,
  useFormatter,
  useOpenProject,
  useService,
  useToast,
} from '../../../shared/ui';
import { PriceItemsUseCase } from '../application/PriceItemsUseCase';

interface ItemPricing {
  unpricedCount: number;
  /** The items that pricing has just found no price for. */
  needingPrice: LineItem[];
  isPricing: boolean;
  price: () => void;
  openEstimate: () => void;
}

export function useItemPricing(items: LineItem[]): ItemPricing {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const project = useOpenProject();
  const priceItems = useService(PriceItemsUseCase);
  const unpriced = items.filter(item => !isPriced(item));

  const pricing = useMutation({
    mutationFn: (asked: LineItem[]) =>
      priceItems.execute(project, asked, language),
    onSuccess: (left, asked) => {
      if (left.length < asked.length) {
        showToast({
          message: t('plans.pricing.sent', {
            count: asked.length - left.length,
          }),
        });
      }
    },
  });

  return {
    unpricedCount: unpriced.length,
    needingPrice: unpriced.filter(item =>
      pricing.data?.some(({ id }) => id === item.id),
    ),
    isPricing: pricing.isPending,
    price: () => pricing.mutate(unpriced),
    openEstimate: () =>
      navigation.navigate('Estimate', { projectId: project.id }),
  };
}
