import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Card, Notice, Text, useFormatter } from '../../../shared/ui';
import type { ComparedOffer } from '../domain/compareOffers';
import { questionsToAsk } from '../domain/questionsToAsk';
import { useTradeNames } from '../hooks/useTradeNames';
import { OfferPartRow } from './OfferPartRow';

export function OfferComparison({
  compared,
}: {
  compared: ComparedOffer;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const namesOf = useTradeNames();
  const { offer, parts, gaps, likeForLikeTotal } = compared;
  const questions = questionsToAsk(compared, new Date()).map(
    ({ topic, trades = [], mainWork }) =>
      t(`offers.questions.${topic}`, { trades: namesOf(...trades), mainWork }),
  );

  return (
    <>
      {gaps.length > 0 && (
        <Notice
          message={t('offers.leavesOut', {
            count: gaps.length,
            contractor: offer.contractor,
            trades: namesOf(...gaps),
            total: format.money(likeForLikeTotal),
          })}
        />
      )}
      <Card>
        {parts.map(part => (
          <OfferPartRow key={part.trades.join()} part={part} />
        ))}
      </Card>
      <Card className="gap-2.5 p-4">
        <Caption>{t('offers.ask')}</Caption>
        {questions.map(question => (
          <Text key={question} selectable size="sm">
            {question}
          </Text>
        ))}
      </Card>
    </>
  );
}
