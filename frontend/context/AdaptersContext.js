import { createContext, useContext } from "react";

const AdaptersContext = createContext(null);

export const AdaptersProvider = AdaptersContext.Provider;

/** The device features that the entry point handed to App. See adapters/index.js. */
export const useAdapters = () => useContext(AdaptersContext);
