import { createTermLookup } from '../../../text/term-index';

/** Returns 1 for January to 12 for December. */
export const parseMonthName = createTermLookup<number>([
  [1, 'jan, january, januar, jän, jänner, janv, janvier, ene, enero, janeiro, gen, gennaio'],
  [2, 'feb, febr, february, februar, fév, févr, février, febrero, fevereiro, febbraio'],
  [3, 'mar, march, mrz, märz, mars, marzo, março'],
  [4, 'apr, april, avr, avril, abr, abril, aprile'],
  [5, 'may, mai, mayo, maio, mag, maggio, maj'],
  [6, 'jun, june, juni, juin, junio, junho, giu, giugno'],
  [7, 'jul, july, juli, juil, juill, juillet, julio, julho, lug, luglio'],
  [8, 'aug, august, aoû, août, ago, agosto'],
  [9, 'sep, sept, september, septembre, septiembre, set, setiembre, setembro, settembre'],
  [10, 'oct, october, okt, oktober, octobre, octubre, out, outubro, ott, ottobre'],
  [11, 'nov, november, novembre, noviembre, novembro'],
  [12, 'dec, december, dez, dezember, décembre, dic, diciembre, dezembro, dicembre'],
]);

/** Returns 0 for Sunday to 6 for Saturday. */
export const parseWeekdayName = createTermLookup<number>([
  [0, 'su, sun, sunday, so, sonntag, dim, dimanche, dom, domingo, domenica'],
  [1, 'mo, mon, monday, montag, lun, lundi, lunes, seg, segunda, lunedì'],
  [2, 'tu, tue, tues, tuesday, di, dienstag, mar, mardi, martes, ter, terça, martedì'],
  [3, 'we, wed, wednesday, mi, mittwoch, mer, mercredi, mié, miércoles, qua, quarta, mercoledì'],
  [4, 'th, thu, thur, thurs, thursday, do, donnerstag, jeu, jeudi, jue, jueves, qui, quinta, gio, giovedì'],
  [5, 'fr, fri, friday, freitag, ven, vendredi, vie, viernes, sex, sexta, venerdì'],
  [6, 'sa, sat, saturday, samstag, sam, samedi, sáb, sábado, sabato'],
]);
