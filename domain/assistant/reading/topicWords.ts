// The phrases that tell what a question is about: Turkish, German, then English.
// words.ts explains the marks. The longest phrase wins, and may have several meanings.

export const TOPIC_WORDS = {
  wait: `
    sıra-, kuyruk-, kuyruğ-, bekle*, bekli*, yoğun*, kalabalık*,
    warte*, stau, staus, rückstau, schlange*, andrang, viel los, was los, steht man,
    wait*, queue*, queuing, line, lines, busy, crowded, delay*, congest*, backed up, jam`,
  state: `
    durum-, vaziyet-, trafik-, açık-, kapalı-, boş-, dolu-, sakin-, rahat-, akıcı, ilerliyor*, geçen, geçiyor*,
    lage, situation, verkehr, sieht*, schaut*, steht, offen, geöffnet, geschlossen, voll, leer, frei, lohnt, schlimm,
    status, traffic, open, closed, looking, moving, update, worth`,
  gate: `
    kapı-, sınır-, gümrük-, gümrüğ-, hudut-,
    grenz*, übergang, übergänge*, zoll,
    gate, gates, border*, crossing*, checkpoint*, customs`,
  station: `
    benzinlik-, benzinliğ-, benzinci-, istasyon-, petrol ofisi-, depo-,
    tankstell*, tanke, tanken, volltanken, tankstop*, zapfsäule*,
    station, stations, refuel*, fill up, top up`,
  fuel: `
    yakıt-, akaryakıt-, yakar*, kaç depo,
    sprit, kraftstoff, treibstoff, tank,
    fuel, gas`,
  petrol:
    'benzin-, kurşunsuz, e10, e5, kostet super, super preis*, petrol, gasoline, unleaded',
  diesel: 'dizel-, mazot-, motorin-, diesel',
  lpg: 'lpg-, otogaz-, gaz, autogas, flüssiggas',
  ev: `
    şarj*, elektrik*,
    strom, laden, lade*, elektro*, e auto,
    charging, charger*, electric*, ev, kwh`,
  rest: `
    mola-, dinlen*, uykum, yoruldu*, tesis-, park yeri-, tuvalet-, wc,
    rast, rasten, raststätte*, rastplatz, rastplätze, rasthof, rastanlage*, autohof, pause, parkplatz,
    ausruhen, müde, toilette*, klo,
    rest, break, tired, stretch, services, service area*, toilet*, restroom*, lay by`,
  pharmacy: `
    eczane-, eczacı-, ezcane-, ilaç-,
    apothek*, notapotheke, medikament*,
    pharmac*, farmac*, chemist*, drugstore*, drug store*, medicine`,
  vignette: `
    vinyet*, vinet*, vignet*, viynet*, otoban pulu-, otoyol pulu-, pul-, bandrol-,
    pickerl, plakette, autobahnvignette*, jahresvignette*, monatsvignette*, wochenvignette*, tagesvignette*,
    evignette*, rovinieta, matrica, sticker*`,
  toll: `
    otoyol-, otoban-, gişe-, hgs*, geçiş ücret-, yol ücret-, yol vergi-, köprü-, tünel-, ücretli, paralı,
    maut, mautpflicht*, mautstelle*, autobahn*, brücke*,
    toll, tolls, road tax, motorway*, highway*, bridge*, tunnel*`,
  weather: `
    hava-, yağ* bekle*, kar bekle*, yağmur*, yağış*, yağıyor*, yağacak*, kar, karlı, sıcak*, soğuk*, derece-, sis, sisli, fırtına-, buzlanma,
    wetter, wetterbericht, wettervorhersage, wetterlage, regen, regnet*, regnen, schnee, schneit*, schneien,
    temperatur*, wie viel grad, wieviel grad, warm, kalt, heiß, nebel, glatt, glatteis, gewitter,
    weather, forecast, rain, raining, rainy, snow*, degrees, hot, cold, fog, foggy, storm*, sunny, icy`,
  price: `
    fiyat-, ücret-, masraf-, maliyet-, para-, euro, avro, leva, dinar, forint, frank, lira, tl, tutar*, tutuyor, mal olur, kaça, patlar,
    yakar*, kaç depo, ucuz*, pahalı*, bütçe-, harca*,
    preis*, kost*, gebühr*, teuer, teurer, billig*, günstig*, geld, zahle*, zahlt, bezahle*,
    price*, cost*, how much, cheap*, expensive, budget, pay, fee, fees, charges, euros, money, spend`,
  route: `
    rota-, güzergah-, yol tarifi-, nasıl gid*, mesafe-, uzak*, km, kilometre*, kaldı, götür*,
    route, routen, strecke, wie weit, entfern*, kilometer*, wie komm*, navigier*, weg, bring mich,
    routes, how far, distance, directions, miles, navigate, take me, way`,
  duration: `
    saat-, dakika-, dk, sürer*, sürüyor*, süre-,
    wie lang*, dauer*, stunden, minuten, fahrzeit, fahrtzeit, fahrtdauer, zeit,
    how long, how much time, how much longer, hours, minutes, time, times`,
  /** Subjects that share words with those above, and would get a figure for something else. */
  otherSubject: `
    pasaport-, yemek-, market-, otel-, pansiyon-, konaklama-, uçak-, uçuş-, tren-, feribot-, gemi-, bilet-, taksi-, ceza-, vize-, sigorta-,
    hız, radar-, vergi-, sigara-, alkol-, altın-, döviz-, kur, kuru, motosiklet-, motor, tamir*, kiralık, hariç,
    olmadan, girmeden, geçmeden, uğramadan, bakiye-, borç-, borc-, rüşvet-, polis-, hastane-,
    reisepass, restaurant*, hotel*, übernacht*, flug*, fliegen, zug, bahn, fähre*, ticket*, taxi, strafe*, bußgeld*, visum, versicherung*,
    tempo*, geschwindigkeit*, blitzer, steuer*, zigarette*, verzollen, wechselkurs, motorrad*, werkstatt,
    mietwagen, ohne, vermeiden, umfahren, guthaben, polizei, krankenhaus, umwelt*,
    motel*, flight*, fly, flying, plane, train, ferry, ferries, fine, fines, penalty, visa, insurance, speed*,
    tax, cigarette*, alcohol, exchange, motorbike*, motorcycle*, repair*, rental, without, avoid*, balance,
    passport, duty free, shop*, police, hospital, bus station, radio, walk*, bike`,
  /** Countries that Kervan does not cover. Some are also a town's name in another language. */
  otherCountry: `
    arnavutlu*, bosna*, karadağ-, kosova-, gürcistan-, iran-, irak-, suriye-, azerbaycan-, ukrayna-, moldova-,
    ingiltere-, ispanya-, isveç-, norveç-,
    albanien, bosnien, georgien, syrien, moldau, spanien, schweden, norwegen, liechtenstein,
    albania, bosnia, montenegro, kosovo, georgia, iraq, syria, ukraine, england, uk, spain, sweden, norway`,
};
