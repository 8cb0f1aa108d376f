"""The printed labels of both form generations, in the official wording and as payroll programs shorten it."""

# A "|" separates the heading that sub-lines share from the label of one sub-line.
# fmt: off
LABELS_UNTIL_2024 = {
    "1": ("Bescheinigungszeitraum", "Bescheinigungszeitraum"),
    "2": ("Zeiträume ohne Anspruch auf Arbeitslohn (Anzahl „U“)", "Zeiten ohne Anspruch auf Lohn"),
    "3": ("Bruttoarbeitslohn einschl. Sachbezüge ohne 9. und 10.", "Bruttoarbeitslohn ohne 9. und 10."),
    "4": ("Einbehaltene Lohnsteuer von 3.", "Einbeh. Lohnsteuer von 3."),
    "5": ("Einbehaltener Solidaritätszuschlag von 3.", "Einbeh. SolZ von 3."),
    "6": ("Einbehaltene Kirchensteuer des Arbeitnehmers von 3.", "Einbeh. KiSt Arbeitnehmer von 3."),
    "7": ("Einbehaltene Kirchensteuer des Ehegatten/Lebenspartners von 3. (nur bei Konfessionsverschiedenheit)",
          "Einbeh. KiSt Ehegatte von 3."),
    "8": ("In 3. enthaltene Versorgungsbezüge", "In 3. enth. Versorgungsbezüge"),
    "9": ("Ermäßigt besteuerte Versorgungsbezüge für mehrere Kalenderjahre", "Erm. best. Versorgungsbez. mehrj."),
    "10": ("Ermäßigt besteuerter Arbeitslohn für mehrere Kalenderjahre (ohne 9.) und ermäßigt besteuerte "
           "Entschädigungen", "Erm. best. Arbeitslohn/Entschädigungen"),
    "11": ("Einbehaltene Lohnsteuer von 9. und 10.", "Einbeh. Lohnsteuer von 9. und 10."),
    "12": ("Einbehaltener Solidaritätszuschlag von 9. und 10.", "Einbeh. SolZ von 9. und 10."),
    "13": ("Einbehaltene Kirchensteuer des Arbeitnehmers von 9. und 10.", "Einbeh. KiSt Arbeitnehmer von 9. und 10."),
    "14": ("Einbehaltene Kirchensteuer des Ehegatten/Lebenspartners von 9. und 10. (nur bei "
           "Konfessionsverschiedenheit)", "Einbeh. KiSt Ehegatte von 9. und 10."),
    "15": ("(Saison-)Kurzarbeitergeld, Zuschuss zum Mutterschaftsgeld, Verdienstausfallentschädigung "
           "(Infektionsschutzgesetz), Aufstockungsbetrag und Altersteilzeitzuschlag",
           "Kurzarbeitergeld, Zuschuss Mutterschaftsgeld u.a."),
    "16a": ("Steuerfreier Arbeitslohn nach|Doppelbesteuerungsabkommen (DBA)", "Stfr. Arbeitslohn|nach DBA"),
    "16b": ("Steuerfreier Arbeitslohn nach|Auslandstätigkeitserlass", "Stfr. Arbeitslohn|nach ATE"),
    "17": ("Steuerfreie Arbeitgeberleistungen, die auf die Entfernungspauschale anzurechnen sind",
           "Stfr. AG-Leistungen Entfernungspauschale"),
    "18": ("Pauschal mit 15 % besteuerte Arbeitgeberleistungen für Fahrten zwischen Wohnung und erster "
           "Tätigkeitsstätte", "Pausch. best. AG-Leistungen Fahrten"),
    "19": ("Steuerpflichtige Entschädigungen und Arbeitslohn für mehrere Kalenderjahre, die nicht ermäßigt besteuert "
           "wurden - in 3. enthalten", "Stpfl. Entschädigungen, in 3. enthalten"),
    "20": ("Steuerfreie Verpflegungszuschüsse bei Auswärtstätigkeit", "Stfr. Verpflegungszuschüsse"),
    "21": ("Steuerfreie Arbeitgeberleistungen bei doppelter Haushaltsführung", "Stfr. AG-Leist. dopp. Haushalt"),
    "22a": ("Arbeitgeber- anteil/ -zuschuss|zur gesetzlichen Rentenversicherung", "AG-Anteil|gesetzl. RV"),
    "22b": ("Arbeitgeber- anteil/ -zuschuss|an berufsständische Versorgungseinrichtungen",
            "AG-Anteil|berufsst. Versorgung"),
    "23a": ("Arbeitnehmer- anteil|zur gesetzlichen Rentenversicherung", "AN-Anteil|gesetzl. RV"),
    "23b": ("Arbeitnehmer- anteil|an berufsständische Versorgungseinrichtungen", "AN-Anteil|berufsst. Versorgung"),
    "24a": ("Steuerfreie Arbeitgeber- zuschüsse|zur gesetzlichen Krankenversicherung", "Stfr. AG-Zuschuss|gesetzl. KV"),
    "24b": ("Steuerfreie Arbeitgeber- zuschüsse|zur privaten Krankenversicherung", "Stfr. AG-Zuschuss|private KV"),
    "24c": ("Steuerfreie Arbeitgeber- zuschüsse|zur gesetzlichen Pflegeversicherung", "Stfr. AG-Zuschuss|gesetzl. PV"),
    "25": ("Arbeitnehmerbeiträge zur gesetzlichen Krankenversicherung", "AN-Beiträge gesetzl. KV"),
    "26": ("Arbeitnehmerbeiträge zur sozialen Pflegeversicherung", "AN-Beiträge soziale PV"),
    "27": ("Arbeitnehmerbeiträge zur Arbeitslosenversicherung", "AN-Beiträge Arbeitslosenvers."),
    "28": ("Beiträge zur privaten Kranken- und Pflege-Pflichtversicherung oder Mindestvorsorgepauschale",
           "Beiträge priv. KV/PV oder Mindestvorsorgepausch."),
    "29": ("Bemessungsgrundlage für den Versorgungsfreibetrag zu 8.", "Bemessungsgrundl. Versorgungsfreibetrag"),
    "30": ("Maßgebendes Kalenderjahr des Versorgungsbeginns zu 8. und/oder 9.", "Jahr des Versorgungsbeginns"),
    "31": ("Zu 8. bei unterjähriger Zahlung: Erster und letzter Monat, für den Versorgungsbezüge gezahlt wurden",
           "Erster und letzter Monat zu 8."),
    "32": ("Sterbegeld; Kapitalauszahlungen/Abfindungen und Nachzahlungen von Versorgungsbezügen - in 3. und 8. "
           "enthalten", "Sterbegeld, Kapitalauszahlungen"),
    "33": ("unbesetzt", "unbesetzt"),
    "34": ("Freibetrag DBA Türkei", "Freibetrag DBA Türkei"),
}

CHANGES_FROM_2025 = {
    "3": ("Bruttoarbeitslohn einschl. Sachbezüge", "Bruttoarbeitslohn"),
    "9": ("Versorgungsbezüge für mehrere Kalenderjahre (in 3. enthalten)", "Versorgungsbez. mehrere Jahre"),
    "10": ("Arbeitslohn für mehrere Kalenderjahre, Entschädigungen, z. B. Abfindungen (in 3. enthalten, ohne 9.)",
           "Arbeitslohn mehrere Jahre, Abfindungen"),
    "15": ("Leistungen, die dem Progressionsvorbehalt unterliegen (z. B. Lohnersatzleistungen)",
           "Leistungen mit Progressionsvorbehalt"),
    "15a": ("(Saison-)Kurzarbeitergeld in 15. enthalten", "Kurzarbeitergeld in 15. enthalten"),
    **dict.fromkeys(("11", "12", "13", "14", "19"), ("unbesetzt", "unbesetzt")),
}
# fmt: on


def get_labels(year: int, is_abbreviated: bool) -> dict[str, str]:
    labels = LABELS_UNTIL_2024 | (CHANGES_FROM_2025 if year >= 2025 else {})
    if year >= 2026:
        labels["28"] = ("unbesetzt", "unbesetzt")
    keys = sorted(labels, key=lambda key: (int(key.rstrip("abc")), key))
    return {key: labels[key][is_abbreviated] for key in keys}
