import { AccountScope } from "./AccountScope";
import { SignedInNavigator } from "./SignedInNavigator";
import { SignedOutNavigator } from "./SignedOutNavigator";
import { useSession } from "../context/SessionContext";

export const AppNavigator = () => {
	const { session } = useSession();
	return session ? (
		<AccountScope key={session.userId} userId={session.userId}>
			<SignedInNavigator />
		</AccountScope>
	) : (
		<SignedOutNavigator />
	);
};
