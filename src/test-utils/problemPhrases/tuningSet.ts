/** Model-labelled queries that the vocabulary was tuned on, separated by "|". */
export const TUNING_SET = {
  plumber: `kran oqyapti | unitaz tiqilib qoldi | hojatxonada suv ketmayapti | truba yorilib ketdi | smesitel almashtirish kerak | issiq suv kelmayapti
    кран оқяпти | канализация тиқилган | қувурдан сув томаяпти | иситиш батареяси совуқ
    течёт кран | засор в раковине | бачок не набирает воду | поставить счётчик воды | соседей затопили | prorvalo trubu
    leaking tap | toilet won't flush | low water pressure in the shower | install a water heater`,
  electrician: `svet o'chib qoldi | rozetka ishlamayapti | lyustra osish kerak | avtomat tushib ketyapti | sim tortish kerak | chiroq lipillayapti
    уйда ток йўқ | розеткадан учқун чиқяпти | ҳисоблагич ўрнатиш | чироқ ёнмаяпти
    выбивает пробки | искрит выключатель | поменять проводку в квартире | нет света на кухне | повесить люстру | rozetka ne rabotaet
    no power | breaker keeps tripping | lights flicker | add a socket in the bedroom`,
  welder: `darvoza payvandlash | panjara yasatish kerak | svarka ishlari | naves qurish | temir zinapoya
    темир эшик ясаш | дарвоза ошиқ-мошиғи узилди | сваркачи керак
    заварить трубу | решётки на окна | сделать навес во дворе | отвалилась петля на воротах | перила из нержавейки | nujen svarshik
    weld a gate | metal railing is loose | window bars | steel frame for a carport`,
  air_conditioning: `konditsioner sovutmayapti | kondisaner o'rnatish | freon quyish | kanditsionerdan suv oqyapti | split tizimni tozalash
    кондиционер иситмаяпти | кондиционерга газ қуйиш | вентиляция ўрнатиш
    кондиционер течёт | заправить кондер | сплит не холодит | чистка кондиционера | перенести наружный блок | kondicioner shumit
    ac not cooling | air conditioner drips | install aircon | hvac service`,
  carpenter: `eshik yopilmayapti | mebel yig'ish kerak | qulf buzildi | shkaf eshigi tushib ketdi | laminat yotqizish | stul oyog'i sindi
    дераза ромини тузатиш | ёғоч пол ғичирлаяпти | ошхона мебели ясаш | каравот синди
    собрать шкаф | врезать замок | скрипит пол | дверь просела | повесить полку | sobrat kuhnyu
    door lock stuck | assemble a wardrobe | broken drawer | wooden stairs creak`,
  painter: `devor bo'yash | oboy yopishtirish | shiftni oqlash kerak | shpaklyovka qilish | darvozani kraska qilish
    уйни бўяш керак | гулқоғоз ёпиштириш | девор сувоғи кўчди
    покрасить ворота | поклеить обои | побелка потолка | выровнять стены | облезла краска на батарее | pokraska sten
    paint the bedroom | wallpaper is peeling | plaster cracks | repaint the fence`,
  appliance: `kir yuvish mashinasi suv oqizyapti | muzlatgich sovutmayapti | televizor yonmayapti | gaz plita tuzatish | changyutgich buzildi | xaladelnik ishlamayapti
    кир машина сиқмаяпти | музлаткич шовқин қиляпти | духовка қизимаяпти | дазмол бузилди
    стиралка не сливает воду | холодильник не морозит | ремонт газовой плиты | микроволновка искрит | не закрывается дверца посудомойки | stiralnaya mashina prygaet
    washing machine leaks | fridge is warm | oven door broken | tv has no picture`,
  general_laborer: `kafel terish | g'isht terish kerak | beton quyish | tomdan chakka o'tyapti | devorni buzish kerak
    пойдевор қуйиш | ёрдамчи ишчи керак | шифер алмаштириш
    положить плитку в ванной | залить стяжку | снести перегородку | течёт крыша | муж на час | raznorabochiy
    handyman | lay bricks | roof leaks | knock down a wall`,
  day_laborer: `mardikor kerak | yuk tashish | hovli tozalash | yer chopish | axlat olib chiqish
    ўра қазиш | дарахт кесиш керак | кўчишга одам керак
    грузчики на переезд | вынести строительный мусор | вскопать огород | поднять диван на пятый этаж | убрать снег | vykopat yamu
    help moving house | dig a trench | carry furniture upstairs | mow the lawn`,
  unrelated: `salom | bugun ob-havo qanday | taksi chaqirish | osh retsepti | tish shifokori | dollar kursi | ingliz tili repetitori | sartarosh | pitsa buyurtma | rahmat
    ассалому алайкум | дорихона қаерда | футбол натижалари | тўйга суратчи | бошим оғрияпти | кредит олиш
    привет как дела | купить билет | доставка суши | маникюр на дому | курс валют | болит горло | няня для ребёнка | расписание поездов | юрист по разводам | погода завтра | kak dela | gde apteka
    hello there | cheap flights | dog walker | birthday cake | what time is it | maths tutor | bank loan | asdfgh | 12345 | best movies | haircut near me | translate a document`,
};
