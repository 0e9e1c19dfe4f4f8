import { FormField } from "../../components/fields/FormField";
import { PasswordField } from "../../components/fields/PasswordField";
import { createTextRules, getConstraints } from "../../utils/validation";

const EMAIL_RULES = createTextRules(
	"SignInRequest",
	"email",
	"Enter your email.",
	"That doesn’t look like an email address.",
);
const NEW_PASSWORD_RULES = createTextRules(
	"RegistrationRequest",
	"password",
	"Choose a password.",
);
const { minLength } = getConstraints("RegistrationRequest", "password");

export const EmailFormField = (props) => (
	<FormField
		name="email"
		rules={EMAIL_RULES}
		label="Email"
		icon="mail-outline"
		placeholder="you@example.com"
		inputMode="email"
		autoComplete="email"
		autoCapitalize="none"
		autoCorrect={false}
		{...props}
	/>
);

export const NewPasswordFormField = (props) => (
	<FormField
		as={PasswordField}
		isNew
		name="password"
		rules={NEW_PASSWORD_RULES}
		hint={`At least ${minLength} characters.`}
		enterKeyHint="go"
		{...props}
	/>
);
