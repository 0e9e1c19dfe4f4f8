export const DriverActions = () => null;
