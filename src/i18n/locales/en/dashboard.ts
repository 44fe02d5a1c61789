export const dashboard = {
  monthRevenue: '{{month}} revenue',
  todayRevenue: 'Today’s revenue',
  todaySales: 'Today’s sales',
  bestSeller: 'Best seller',
  averageSale: 'Average sale',
  lastSevenDays: 'Last 7 days',
  todayBar: 'Today',
  latestSales: 'Latest sales',
  seeAll: 'See all',
  firstUse: {
    title: 'No sales yet',
    message: 'Log a sale and your figures appear here. No account or connection needed.',
    action: 'Add your first sale',
  },
};
