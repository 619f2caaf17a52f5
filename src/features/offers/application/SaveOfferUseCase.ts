import type { Offer } from '@aplomb/core';
import { changedFields } from '../../../shared/application/changedFields';
import type { PickedFile } from '../../../shared/application/ports/PickedFile';
import type { RecordRepository } from '../../../shared/application/ports/RecordRepository';
import type { UserFiles } from '../../../shared/application/ports/UserFiles';
import type { OfferFields } from '../domain/typedOffer';

export type QuoteChoice = PickedFile | 'unchanged' | 'removed';

interface OfferForm {
  /** The offer as the form opened with it. Absent for a new one. */
  opened?: Offer;
  fields: OfferFields;
  quote: QuoteChoice;
}

export class SaveOfferUseCase {
  constructor(
    private readonly records: RecordRepository,
    private readonly files: UserFiles,
  ) {}

  /** Gives the offer's id. */
  async execute(
    projectId: string,
    { opened, fields, quote }: OfferForm,
  ): Promise<string> {
    const offer = { ...fields, ...(await this.quoteFields(projectId, quote)) };
    if (!opened) {
      return this.records.edit(
        projectId,
        editor => editor.add('offer', offer).id,
      );
    }
    await this.records.edit(projectId, editor =>
      editor.change('offer', opened.id, changedFields(opened, offer)),
    );
    if (opened.fileKey && quote !== 'unchanged') {
      await this.files.discard(projectId, opened.fileKey);
    }
    return opened.id;
  }

  private async quoteFields(
    projectId: string,
    quote: QuoteChoice,
  ): Promise<Pick<Offer, 'fileKey' | 'fileName' | 'mimeType'>> {
    if (quote === 'unchanged') {
      return {};
    }
    if (quote === 'removed') {
      return { fileKey: undefined, fileName: undefined, mimeType: undefined };
    }
    return {
      fileKey: await this.files.attach(projectId, quote),
      fileName: quote.name,
      mimeType: quote.mimeType,
    };
  }
}
