/** A token in a phone's form, which `nameOf` reads back. Both APNs's and FCM's checks accept it. */
export const deviceToken = (name) => Buffer.from(name.padEnd(32)).toString('hex');

export const nameOf = (token) => Buffer.from(token, 'hex').toString().trim();
