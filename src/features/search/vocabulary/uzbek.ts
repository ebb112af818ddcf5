import type { Vocabulary } from "./types";

export const UZBEK_VOCABULARY: Vocabulary = {
  plumber: {
    decisive: "santexnik suv+usta",
    specific: `jo'mrak jumrak hojatxona rakvina chig'anoq oqova issiq+suv suv+isitgich
      suv+hisoblagich suv+schotchik suv+bosim suv+filtr isitish+tizim issiq+pol qozon katyol
      atapleniya suv+nasos suv+tort suv+kelma suv+chiqma suv+ketma suv+yo'q quduq
      gaz+quvur shift+suv uy+sovuq`,
    typical: "quvur turba tiqil tiqilib isitish hammom suv+bos",
    weak: `suv oqyapti oqayapti oqvotti oqib oqmoqda oqadi oqiz tomchi tomyapti tomayapti sizib
      yuvinish`,
  },
  electrician: {
    decisive: "elektrchi montyor elektr+usta svet+usta",
    specific: `chiroq chirog' qandil yoritgich yoritish razetka o'chirgich
      qisqa+tutashuv kuchlanish quyosh+panel kuzatuv+kamera eshik+qo'ng'iro tok+ur elektr+tort
      elektr+o'tkaz lampichka lustra`,
    typical: "elektr sim hisoblagich schotchik uchqun lipilla",
    weak: "kuyib kuydi",
  },
  welder: {
    decisive: "payvand svarkachi svarchik temirchi",
    specific: `darvoza panjara reshotka temir+eshik temir+zina temir+zinapoya soyabon issiqxona
      ishkom`,
    typical: "temir tunuka to'siq so'ri",
    weak: "zang zinapoya",
  },
  air_conditioning: {
    decisive: "kondisioner kondicioner kondisaner kandisaner konditsaner",
    specific: "havo+sovutgich shamollatish tashqi+blok ichki+blok qish+yoz",
    typical: "sovuq+havo issiq+havo pufla",
    weak: "sovutma sovitma",
  },
  carpenter: {
    decisive: "duradgor mebelchi yog'och+usta",
    specific: `qulf tokcha tortmasi tortmalar javon g'aladon parda+osish mebel+yig'
      shkaf+yig' oshxona+mebel pol+qoq eshik+o'rnat sandiq xontaxta ostona tapchan kalit+yo'qol kalit+yo'qot`,
    typical: `eshik eshig deraza rom yog'och taxta karavot shkof g'ichir o'rindiq beshik akfa
      so'ri`,
    weak: "kalit tutqich zina zinapoya oshiq+moshiq oyna",
  },
  painter: {
    decisive: `bo'yoq bo'yog' bo'yoqchi bo'ya bo'yash bo'yat oqla oqlash oqlat ohakla laklash
      kraska suvoqchi`,
    specific: "gulqog'oz aboy suvoq suvog' suvash ohak shpaklovka devor+tekisla ganch",
    typical: "shift ship patalok mog'or pardoz",
    weak: "devor rang yoriq",
  },
  appliance: {
    decisive: "maishiy+texnika",
    specific: `kir+mashin kir+moshin kir+yuv kirmoshina kirmashina idish+yuv muzlatgich muzlatkich
      sovutgich sovutkich sovitgich changyutgich changyutkich chang+yutgich dazmol mikroto'lqin
      tikuv+mashin gaz+pech elektr+choynak tefal qiymalagich`,
    typical: "pech siqma muzlatma isitgich choynak",
    weak: "sovutma sovitma",
  },
  general_laborer: {
    decisive: "yordamchi+ishchi quruvchi kafelchi betonchi devor+buz devor+ur uy+buz",
    specific: `g'isht poydevor tom chakka tarnov styashka gipsakarton paxsa qorishma rasm+osish
      televizor+osish sement buzish buzdirish molxona beton+quy loy+qor tom+yop bostirma`,
    typical: "qurilish qurish yordamchi ishchi teshish uy+ta'mir uy+remont",
    weak: "devor terish",
  },
  day_laborer: {
    decisive: `mardikor mardikar kunlik+ishchi kunbay yukchi hammol tashish tashib tashuvchi
      qazish qazib kavla kovla chopish yuk+tushir yuk+ort qavat+olib qavat+ko'tar etaj+olib
      etaj+chiqar qor+tushir kun+ishchi tushirish`,
    specific: `yuk axlat chiqindi tomorqa o'ra ariq daraxt o't+o'rish qor+kura qor+tozala ko'chish
      o'tin hosil ketmon butash hovli+tozala yer+ag'dar to'nka go'ng sug'orish o't+yul ekish
      yerto'la shag'al tashla+olib`,
    typical: "ko'tarish supur chuqur xazon maysa tuproq ko'chat qavat+chiqar",
    weak: "hovli bog' tozala qum qop",
  },
};
