import { expect, it } from 'vitest';
import {
  pageHeader,
  sectionTitle,
} from '../../../../../dev/samples/certificate/furniture';
import {
  coverPage,
  worksPage,
  worksTable,
} from '../../../../../dev/samples/certificate/pages';
import {
  aHome,
  findingsIn,
} from '../../../../../test/support/documents/certificates';
import { titlePack } from '../wording/titlePack';

const HOME = aHome();
const LOFT = ['combles', 'Isoler les combles.'];

async function packOf(rows, { cost = '5100 à 7600€', nextPages = [] } = {}) {
  const home = aHome({
    packs: [{ heading: 'Les travaux essentiels', cost, rows }],
  });
  const { packs } = await findingsIn([
    coverPage(home),
    worksPage(home),
    ...nextPages,
  ]);
  return packs[0] && titlePack(packs[0], 'en');
}

it('gives each pack its own cost range', async () => {
  const { packs } = await findingsIn([coverPage(HOME), worksPage(HOME)]);

  expect(packs).toMatchObject([
    { priority: 'essential', cost: { min: 14_500, max: 21_000 } },
    { priority: 'toConsider', cost: { min: 19_000, max: 28_500 } },
  ]);
});

it('drops a cost range that runs backwards', async () => {
  const pack = await packOf([LOFT], { cost: '51000 à 7600€' });

  expect(pack.cost).toBeUndefined();
});

it("joins a sentence that wraps around its row's name", async () => {
  const { works } = await packOf([
    ['murs', 'Isolation des murs', 'par l’extérieur.'],
  ]);

  expect(works).toMatchObject([
    { printed: 'Isolation des murs par l’extérieur.' },
  ]);
});

it('leaves out the advice that follows a work', async () => {
  const { works } = await packOf([
    [...LOFT, 'Veiller à ventiler la charpente.'],
  ]);

  expect(works).toMatchObject([{ printed: 'Isoler les combles.' }]);
});

it('finds two works in one row', async () => {
  const { works } = await packOf([
    ['chauffage', 'Poser un insert. Installer des robinets thermostatiques.'],
  ]);

  expect(works).toHaveLength(2);
});

it('marks a work that falls to the co-ownership', async () => {
  const { works } = await packOf([
    [...LOFT, 'travaux à réaliser par la copropriété'],
  ]);

  expect(works).toMatchObject([{ isForCoOwnership: true }]);
});

it('lists once a heat pump that serves heating and hot water', async () => {
  const { works } = await packOf([
    ['chauffage', 'Remplacer la chaudière par une pompe à chaleur air/eau.'],
    ['eau chaude', 'Remplacer le ballon par une pompe à chaleur.'],
  ]);

  expect(works).toMatchObject([{ title: 'Install an air-to-water heat pump' }]);
});

it('names a replacement after what is fitted', async () => {
  const { works } = await packOf([
    ['fenêtres', 'Remplacer le double vitrage par du triple vitrage.'],
  ]);

  expect(works).toMatchObject([{ title: 'Fit triple glazing' }]);
});

it("keeps the certificate's words for a work of no known kind", async () => {
  const { works } = await packOf([['baies', 'Volets isolants au nord.']]);

  expect(works).toMatchObject([{ title: 'Volets isolants au nord' }]);
});

it('gives no pack for a step that is not needed', async () => {
  expect(
    await packOf([['', 'Étape non nécessaire pour ce logement']]),
  ).toBeUndefined();
});

it('follows a table onto the next page', async () => {
  const overleaf = [
    ...pageHeader(),
    ...sectionTitle(110, 'Recommandations d’amélioration (suite)'),
    ...worksTable(160, [['chauffage', 'Installer une pompe à chaleur.']]),
  ];

  const { works } = await packOf([LOFT], { nextPages: [overleaf] });

  expect(works.map(work => work.title)).toEqual([
    'Insulate the loft',
    'Install a heat pump',
  ]);
});

it('takes no work from the upkeep advice of a new build', async () => {
  const upkeep = [
    ...sectionTitle(110, 'Recommandations de gestion et d’entretien'),
    ...worksTable(160, [['ventilation', 'Changer les filtres chaque année.']]),
  ];

  expect((await findingsIn([coverPage(HOME), upkeep])).packs).toEqual([]);
});
