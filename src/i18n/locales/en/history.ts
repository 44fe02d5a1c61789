export const history = {
  periodUnit: 'Period',
  units: { day: 'Day', week: 'Week', month: 'Month', year: 'Year' },
  currentPeriod: { day: 'Today', week: 'This week', month: 'This month', year: 'This year' },
  backToCurrentPeriod: {
    day: 'Back to today',
    week: 'Back to this week',
    month: 'Back to this month',
    year: 'Back to this year',
  },
  periodTotal: { day: 'Day total', week: 'Week total', month: 'Month total', year: 'Year total' },
  paymentTotal: 'Total · {{paymentMethod}}',
  search: 'Search products',
  clearSearch: 'Clear search',
  noSales: {
    title: 'No sales in this period',
    message: 'Tap + to log a sale, or choose another period.',
  },
  noMatch: {
    title: 'No match for ‘{{searchText}}’',
    message: 'Try another name or another period.',
  },
  noPaymentMatch: {
    title: 'No sales under ‘{{paymentMethod}}’',
    message: 'Try another payment method or another period.',
    action: 'Show all payments',
  },
};
