/** Common words that name no trade. They are never completed or corrected into a term. */
export const NEUTRAL_WORDS = `kerak tushib tushdi qoldi ketdi chiqib yopish o'rnat almash tuzat buzil
  ishla yasash usta uchun bor yangi eski tez shifokor qilish berish olish qayer qancha kim men bola
  нужен нужно надо мастер ремонт работа поменять замен постав установ сделать почин сломал срочно
  дом для под при про как что нет кто где раз три мне суши пропал спина спины купить продать хочу
  the and for not can won doesn need help repair replace install broken fix new old work house home
  room from with car cat man men sun day win per wedding painful player`;
