export const DEMO_LOGINS = {
  client: { role: "client", display_name: "Madina", phone: "+998900000001" },
  worker: { role: "worker", display_name: "Bahodir Karimov", phone: "+998900000002" },
  moderator: { role: "moderator", display_name: "Nodira", phone: "+998900000003" },
} as const;

/** The only two plumbers near Piskent, for the acceptance checks. */
export const PISKENT_PLUMBERS = {
  near: { display_name: "Anvar Sobirov", phone: "+998900000011", distanceKm: 3 },
  far: { display_name: "Rustam Aliyev", phone: "+998900000012", distanceKm: 12 },
} as const;
