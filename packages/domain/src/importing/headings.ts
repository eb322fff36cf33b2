import { bySpelling, DATE_HEADINGS, fold, withoutBrackets } from "../spellings";

const MEANINGS = bySpelling({
  ...DATE_HEADINGS,
  severity: `severity howbad score rating level intensity mood symptomscore starke staerke schwere schweregrad intensitat stimmung
    gravedad intensidad gravidade intensidade gravite severite intensite humeur тяжесть оценка балл настроение`,
  tags: `tags suspects triggers trigger activities stichworter etiquettes ausloser aktivitaten etiquetas desencadenantes gatilhos actividades atividades
    declencheurs activites метки теги триггеры`,
  note: `note notes comment comments remarks notiz notizen bemerkung bemerkungen kommentar nota notas comentario
    comentarios observacoes remarque remarques commentaire заметка заметки комментарии примечание`,
});

/** What a column of this name usually holds. */
export const meaningOf = (heading: string) => MEANINGS.get(fold(withoutBrackets(heading)));
