// The browser entry: a stand-in for every native adapter.
import { App } from "@haulpost/frontend/App";
import { registerRootComponent } from "expo";
import { TextInput } from "react-native";

import { previewAdapters } from "./adapters";
import { API_URL } from "./settings";
import "./preview.css";

// @gorhom/bottom-sheet calls this, and react-native-web has only the older name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

registerRootComponent(() => <App adapters={previewAdapters} apiUrl={API_URL} />);
