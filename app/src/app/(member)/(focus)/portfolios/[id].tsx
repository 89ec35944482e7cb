export { PortfolioScreen as default } from '@/features/portfolios/PortfolioScreen';
