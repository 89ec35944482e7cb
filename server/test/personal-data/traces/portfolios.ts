import { setPortfolio } from '@coulisses/contract/portfolios';

export async function leave({ person, marker }) {
  await person.call(setPortfolio, {
    params: { id: person.id },
    body: { name: marker('portfolioName'), contactEmail: `${marker('portfolioContact')}@example.test`, isPublic: true },
  });
}
