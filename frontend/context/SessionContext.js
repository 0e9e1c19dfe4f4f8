import { createContext, useContext, useEffect, useMemo, useState } from "react";

import { useAdapters } from "./AdaptersContext";
import { setCredentials } from "../services/httpClient";

const STORAGE_KEY = "session";

const SessionContext = createContext(null);

export const SessionProvider = ({ children }) => {
	const { secureStorage, crashReporter } = useAdapters();
	// undefined until the stored session is read, and null while signed out.
	const [session, setSession] = useState(undefined);
	const [hasExpired, setHasExpired] = useState(false);

	const actions = useMemo(() => {
		const activateSession = (nextSession) => {
			setCredentials(nextSession?.token ?? null, () => endSession({ isExpired: true }));
			setSession(nextSession);
		};
		const startSession = async ({ token, user }) => {
			await secureStorage.setItem(
				STORAGE_KEY,
				JSON.stringify({ token, userId: user.id }),
			);
			activateSession({ token, userId: user.id, initialAccount: user });
		};
		const endSession = ({ isExpired = false } = {}) => {
			setHasExpired(isExpired);
			activateSession(null);
			return secureStorage.removeItem(STORAGE_KEY).catch(crashReporter.recordError);
		};
		const restoreSession = async () => {
			try {
				activateSession(JSON.parse(await secureStorage.getItem(STORAGE_KEY)));
			} catch (error) {
				crashReporter.recordError(error);
				activateSession(null);
			}
		};
		return { startSession, endSession, restoreSession };
	}, [secureStorage, crashReporter]);

	useEffect(() => {
		actions.restoreSession();
	}, [actions]);

	const value = useMemo(
		() => ({ session, hasExpired, ...actions }),
		[session, hasExpired, actions],
	);
	return (
		<SessionContext.Provider value={value}>
			{session !== undefined && children}
		</SessionContext.Provider>
	);
};

/** Returns { session, hasExpired, startSession, endSession }. session is { token, userId } or null. */
export const useSession = () => useContext(SessionContext);
