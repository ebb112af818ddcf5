export const DEMO_LOGINS = {
  client: { role: "client", display_name: "Madina", phone: "+998900000001" },
  worker: { role: "worker", display_name: "Bahodir Karimov", phone: "+998900000002" },
  moderator: { role: "moderator", display_name: "Nodira", phone: "+998900000003" },
} as const;
