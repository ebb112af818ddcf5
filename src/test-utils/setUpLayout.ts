// The preset's ScrollView is a plain view, without the responder handlers that a phone runs.
jest.mock("react-native/Libraries/Components/ScrollView/ScrollView", () =>
  jest.requireActual("react-native/Libraries/Components/ScrollView/ScrollView"),
);
