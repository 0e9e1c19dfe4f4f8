import { addDays } from "date-fns/addDays";
import { addHours } from "date-fns/addHours";
import { startOfHour } from "date-fns/startOfHour";
import { subDays } from "date-fns/subDays";
import { useForm, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { ChoiceField } from "../../components/fields/ChoiceField";
import { DateTimeField } from "../../components/fields/DateTimeField";
import { FormField } from "../../components/fields/FormField";
import { Notice } from "../../components/Notice";
import { Panel } from "../../components/Panel";
import { Screen } from "../../components/Screen";
import { SectionLabel } from "../../components/SectionLabel";
import { SegmentedControl } from "../../components/SegmentedControl";
import { Row } from "../../components/Stacks";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useRouteQuery } from "../../queries/trips";
import { routeScheduled, scheduleSaved, selectTripDraft } from "../../store/tripDraft";
import {
	CLOCKS,
	fixDeparture,
	formatClock,
	getStopKey,
	getStopMinutes,
	isScheduleCurrent,
	parseClock,
} from "../../utils/schedule";

const MAX_STOP_HOURS = 12;
const MAX_DAYS_AHEAD = 30;
const CLOCK_ROWS = [
	["drivingMin", "shiftMin"],
	["breakMin", "cycleMin"],
];
// Only a restart gives the cycle's hours back.
const RESTS = [
	{ label: "After 10 h off", clockNames: ["drivingMin", "shiftMin", "breakMin"] },
	{ label: "After 34 h off", clockNames: Object.keys(CLOCKS) },
];
const CYCLE_OPTIONS = [
	{ value: 70, label: "70 h in 8 days" },
	{ value: 60, label: "60 h in 7 days" },
];
const DEPARTURE_OPTIONS = [
	{ value: false, label: "Leave now" },
	{ value: true, label: "Pick a time" },
];

const getLimitHours = (name, cycleHours) =>
	name === "cycleMin" ? cycleHours : CLOCKS[name].limitHours;

const mapClocks = (getValue) =>
	Object.fromEntries(Object.keys(CLOCKS).map((name) => [name, getValue(name)]));

const DurationField = ({ limitHours, ...props }) => (
	<FormField
		rules={{
			validate: (text) =>
				parseClock(text) <= limitHours * 60 || `Enter 0:00 to ${limitHours}:00.`,
		}}
		placeholder="h:mm"
		// The numeric pads have no colon. Android falls back to its full keyboard.
		keyboardType="numbers-and-punctuation"
		autoCorrect={false}
		maxLength={5}
		selectTextOnFocus
		{...props}
	/>
);

const buildDefaultValues = (schedule, stops) => {
	// Old hours are not offered again: the driver reads new ones off the ELD.
	const isCurrent = isScheduleCurrent(schedule, Date.now());
	const departAt = isCurrent && schedule.departAt && new Date(schedule.departAt);
	return {
		clocks: mapClocks((name) => (isCurrent ? formatClock(schedule.clocks[name]) : "")),
		cycleHours: schedule?.cycleHours ?? 70,
		isLater: departAt > new Date(),
		departAt: departAt || startOfHour(addHours(new Date(), 1)),
		stopMinutes: stops.map(({ stop, index }) =>
			formatClock(getStopMinutes(schedule, stop, index)),
		),
	};
};

/** Asks for the hours of the route `routeId`, or else of the next plan. */
export const HoursScreen = ({ navigation, route: { params } }) => {
	const dispatch = useDispatch();
	const draft = useSelector(selectTripDraft);
	const routeId = params?.routeId;
	const stops = (useRouteQuery(routeId).data?.stops ?? draft.stops)
		.slice(0, -1)
		.map((stop, index) => ({ stop, index }))
		.filter(({ stop }) => stop);
	const previous = draft.routeSchedules.find(
		(item) => item.routeId === routeId,
	)?.schedule;
	const form = useForm({
		defaultValues: buildDefaultValues(previous ?? draft.schedule, stops),
	});
	const [cycleHours, isLater] = useWatch({
		control: form.control,
		name: ["cycleHours", "isLater"],
	});
	// New hours would replace the saved plan with one that cannot be fetched.
	const isLocked = !useIsOnline() && Boolean(previous);
	const allowLeaving = useDiscardGuard(form.formState.isDirty);

	const fillClocks = (names) =>
		names.forEach((name) =>
			form.setValue(`clocks.${name}`, formatClock(getLimitHours(name, cycleHours) * 60), {
				shouldDirty: true,
				shouldValidate: true,
			}),
		);

	const submitForm = form.handleSubmit((values) => {
		const schedule = {
			clocks: mapClocks((name) => parseClock(values.clocks[name])),
			cycleHours,
			departAt: isLater ? values.departAt.toISOString() : null,
			stopMinutes: Object.fromEntries(
				stops.map(({ stop }, index) => [
					getStopKey(stop),
					parseClock(values.stopMinutes[index]),
				]),
			),
			savedAt: new Date().toISOString(),
		};
		dispatch(scheduleSaved(schedule));
		if (routeId) {
			dispatch(routeScheduled({ routeId, schedule: fixDeparture(schedule) }));
		}
		allowLeaving();
		navigation.goBack();
	});

	return (
		<Screen
			title="Your hours"
			footer={<Button label="Save hours" disabled={isLocked} onPress={submitForm} />}
		>
			{isLocked && (
				<Notice
					tone="warning"
					icon="cloud-offline"
					message="Changing this route’s hours needs signal."
				/>
			)}
			<Panel>
				<AppText tone="neutral">What your ELD will show as left when you leave.</AppText>
				<Row style={styles.rests}>
					{RESTS.map(({ label, clockNames }) => (
						<Button
							key={label}
							isCompact
							isFlexible
							label={label}
							variant="secondary"
							onPress={() => fillClocks(clockNames)}
						/>
					))}
				</Row>
				{CLOCK_ROWS.map((names) => (
					<Row key={names[0]} style={styles.fields}>
						{names.map((name) => (
							<DurationField
								key={name}
								form={form}
								name={`clocks.${name}`}
								label={CLOCKS[name].label}
								limitHours={getLimitHours(name, cycleHours)}
								unit={`of ${getLimitHours(name, cycleHours)}`}
								isFlexible
							/>
						))}
					</Row>
				))}
				<FormField
					as={ChoiceField}
					form={form}
					name="cycleHours"
					label="Your cycle"
					options={CYCLE_OPTIONS}
				/>
			</Panel>
			<SectionLabel label="Departure" />
			<FormField
				as={SegmentedControl}
				form={form}
				name="isLater"
				options={DEPARTURE_OPTIONS}
			/>
			{isLater && (
				<Panel>
					<FormField
						as={DateTimeField}
						form={form}
						name="departAt"
						minimumDate={subDays(new Date(), 1)}
						maximumDate={addDays(new Date(), MAX_DAYS_AHEAD)}
						hint="In your phone’s time zone."
					/>
				</Panel>
			)}
			{stops.length > 0 && (
				<>
					<SectionLabel label="On-duty time at each stop" />
					<Panel>
						{stops.map(({ stop }, index) => (
							<DurationField
								key={index}
								form={form}
								name={`stopMinutes.${index}`}
								label={stop.label}
								limitHours={MAX_STOP_HOURS}
								unit="h:mm"
							/>
						))}
					</Panel>
				</>
			)}
		</Screen>
	);
};

const styles = StyleSheet.create({
	fields: { alignItems: "flex-start" },
	rests: { alignItems: "stretch" },
});
