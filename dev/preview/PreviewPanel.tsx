import { useEffect, useState, type ReactElement } from "react";
import { createPortal } from "react-dom";
import { useWindowDimensions } from "react-native";
import {
  addWindowListener,
  API_URL,
  PERMISSION_NAMES,
  PERMISSION_SETTINGS,
  POSITIONS,
  readDevice,
  setForeground,
  updateDevice,
  type PreviewDevice,
} from "./previewDevice";

/** The width at which preview.css puts the app in a phone frame. */
const MIN_WINDOW_WIDTH = 760;
const POLL_INTERVAL_MS = 1500;
const SETTING_LABELS = {
  allows: "Not asked; will allow",
  denies: "Not asked; will deny",
  granted: "Granted",
  blocked: "Denied",
};

function usePolledItems<Item>(path: string): Item[] {
  const [items, setItems] = useState<Item[]>([]);
  useEffect(() => {
    async function fetchItems(): Promise<void> {
      const response = await fetch(API_URL + path).catch(() => null);
      if (response?.ok) setItems((await response.json()).items);
    }
    void fetchItems();
    const timer = setInterval(fetchItems, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [path]);
  return items;
}

/** Changes the phone as its user would: by leaving the app and coming back. */
function changeDevice(changes: Partial<PreviewDevice>): void {
  updateDevice(changes);
  setForeground(false);
  setTimeout(() => setForeground(true), 100);
}

function openLink(form: FormData): void {
  window.dispatchEvent(new CustomEvent("preview:link", { detail: form.get("url") }));
}

function PanelContent(): ReactElement {
  const logins = usePolledItems<{ role: string; display_name: string; phone: string }>(
    "/dev/logins",
  );
  const [lastSms] = usePolledItems<{ phone: string; text: string }>("/dev/sms");
  const [device, setDevice] = useState(readDevice);
  useEffect(() => addWindowListener("preview:device", () => setDevice(readDevice())), []);

  return (
    <aside className="preview-panel">
      <h2>Demo logins</h2>
      {logins.map(({ role, display_name, phone }) => (
        <p key={phone}>
          <code>{phone}</code> {display_name}, {role}
        </p>
      ))}
      <p>Any other valid number starts a new account.</p>
      <h2>Last SMS</h2>
      <p>{lastSms ? `${lastSms.phone}: ${lastSms.text}` : "None yet."}</p>
      <h2>Simulated phone</h2>
      {PERMISSION_NAMES.map((name) => (
        <label key={name}>
          {name}
          <select
            value={device[name]}
            onChange={(event) => changeDevice({ [name]: event.target.value })}
          >
            {PERMISSION_SETTINGS.map((setting) => (
              <option key={setting} value={setting}>
                {SETTING_LABELS[setting]}
              </option>
            ))}
          </select>
        </label>
      ))}
      <label>
        position
        <select
          value={Object.keys(POSITIONS).find(
            (name) => POSITIONS[name]?.lat === device.position?.lat,
          )}
          onChange={(event) => changeDevice({ position: POSITIONS[event.target.value] })}
        >
          {Object.keys(POSITIONS).map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      <form action={openLink}>
        <label>
          open a link
          <input name="url" placeholder="Paste, then press Enter" />
        </label>
      </form>
    </aside>
  );
}

// The body is the phone's frame, so the panel is its sibling.
const panelContainer = document.documentElement.appendChild(document.createElement("div"));

export function PreviewPanel(): ReactElement | null {
  return useWindowDimensions().width >= MIN_WINDOW_WIDTH
    ? createPortal(<PanelContent />, panelContainer)
    : null;
}
