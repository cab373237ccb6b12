/** One pair of files an area. They are merged, so any area may add to `errors` and `alerts`. */
export const catalogues = [
  { en: require('./en/admin.json'), hi: require('./hi/admin.json') },
  { en: require('./en/common.json'), hi: require('./hi/common.json') },
  { en: require('./en/account.json'), hi: require('./hi/account.json') },
  { en: require('./en/carriers.json'), hi: require('./hi/carriers.json') },
  { en: require('./en/fleet.json'), hi: require('./hi/fleet.json') },
  { en: require('./en/gate.json'), hi: require('./hi/gate.json') },
  { en: require('./en/home.json'), hi: require('./hi/home.json') },
  { en: require('./en/imports.json'), hi: require('./hi/imports.json') },
  { en: require('./en/loads.json'), hi: require('./hi/loads.json') },
  { en: require('./en/marketplace.json'), hi: require('./hi/marketplace.json') },
  { en: require('./en/money.json'), hi: require('./hi/money.json') },
  { en: require('./en/road.json'), hi: require('./hi/road.json') },
  { en: require('./en/settings.json'), hi: require('./hi/settings.json') },
  { en: require('./en/support.json'), hi: require('./hi/support.json') },
  { en: require('./en/trips.json'), hi: require('./hi/trips.json') },
  { en: require('./en/yard.json'), hi: require('./hi/yard.json') },
];
