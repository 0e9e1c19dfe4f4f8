/** Work that runs while a driver is signed in, whichever screen is open. */
export const AccountEffects = () => null;
