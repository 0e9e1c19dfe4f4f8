/* A phone-sized column in a desktop browser. */
@media (min-width: 600px) {
	body {
		background: #2a2d35;
	}
	#root {
		max-width: 430px;
		margin: 0 auto;
	}
}
.preview-marker {
	position: absolute;
	width: max-content;
	transform: translate(-50%, -50%);
}
/* react-native-web's Switch ignores thumbColor while it is on. */
div:has(+ input[role="switch"]) {
	background-color: #fff !important;
}
