import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { EmailFormField } from "./CredentialFields";
import { DuskHighway } from "./DuskHighway";
import { AppText } from "../../components/AppText";
import { BrandMark } from "../../components/BrandMark";
import { Button } from "../../components/Button";
import { FormError, FormField } from "../../components/fields/FormField";
import { PasswordField } from "../../components/fields/PasswordField";
import { Notice } from "../../components/Notice";
import { Column, Row } from "../../components/Stacks";
import { DarkPaletteScope } from "../../context/PaletteContext";
import { useSession } from "../../context/SessionContext";
import { useSignInMutation } from "../../queries/auth";
import { GUTTER } from "../../theme/metrics";
import { PALETTES } from "../../theme/palettes";
import { describeError } from "../../utils/errorMessages";
import { createSubmitHandler } from "../../utils/validation";

// Keeps the Sign in button above the keyboard while the password is typed.
const KEYBOARD_CLEARANCE = 130;

export const SignInScreen = ({ navigation }) => {
	const { hasExpired } = useSession();
	const insets = useSafeAreaInsets();
	const form = useForm({ defaultValues: { email: "", password: "" } });
	const signIn = useSignInMutation();
	const submitForm = createSubmitHandler(form, signIn.mutateAsync);

	return (
		<DarkPaletteScope>
			{useIsFocused() && <StatusBar style="light" />}
			<KeyboardAwareScrollView
				bounces={false}
				bottomOffset={KEYBOARD_CLEARANCE}
				keyboardShouldPersistTaps="handled"
				style={styles.screen}
				contentContainerStyle={[
					styles.content,
					{ paddingBottom: insets.bottom + GUTTER },
				]}
			>
				<View style={styles.picture}>
					<View style={StyleSheet.absoluteFill}>
						<DuskHighway />
					</View>
				</View>
				<Column style={styles.form}>
					<Row>
						<BrandMark />
						<AppText role="heading" variant="wordmark">
							Haulpost
						</AppText>
					</Row>
					<AppText tone="neutral">
						Routes that fit your rig, parking you can count on, and drivers who have your
						back.
					</AppText>
					{hasExpired && signIn.isIdle && (
						<Notice message={describeError({ code: "unauthenticated" })} />
					)}
					<EmailFormField form={form} nextField="password" />
					<FormField
						as={PasswordField}
						form={form}
						name="password"
						rules={{ required: "Enter your password." }}
						label="Password"
						enterKeyHint="go"
						onSubmitEditing={submitForm}
					/>
					<FormError form={form} />
					<Button
						label="Sign in"
						isLoading={signIn.isPending}
						onPress={submitForm}
						style={styles.submit}
					/>
					<Button
						label="Create an account"
						variant="secondary"
						onPress={() => navigation.navigate("CreateAccount")}
					/>
					<Button
						label="Forgot your password?"
						variant="link"
						isCompact
						onPress={() =>
							navigation.navigate("ResetPassword", { email: form.getValues("email") })
						}
					/>
				</Column>
			</KeyboardAwareScrollView>
		</DarkPaletteScope>
	);
};

const styles = StyleSheet.create({
	screen: { backgroundColor: PALETTES.dark.screenBackground },
	content: { flexGrow: 1 },
	picture: { flexGrow: 1, minHeight: 170 },
	form: { paddingHorizontal: 20, marginTop: -16 },
	submit: { marginTop: 6 },
});
