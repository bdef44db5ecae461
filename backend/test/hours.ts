/** A centre's details, open 07:00–22:00 every day unless `change` says otherwise. */
export function centreDetails(change = {}) {
  return {
    name: 'Sport',
    address: 'College Road',
    lat: 53.38,
    lng: -6.25,
    phone: '01 555 0100',
    email: 'sport@example.com',
    openingHours: [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open: '07:00', close: '22:00' })),
    ...{ contacts: [], gettingHere: [], exceptions: [], facilities: [] },
    ...change,
  };
}
