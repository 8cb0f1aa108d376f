import account from "./account.json";
import advice from "./advice.json";
import advisor from "./advisor.json";
import billing from "./billing.json";
import business from "./business.json";
import common from "./common.json";
import consoles from "./consoles.json";
import dataRights from "./dataRights.json";
import deadlines from "./deadlines.json";
import documents from "./documents.json";
import estimate from "./estimate.json";
import filing from "./filing.json";
import interview from "./interview.json";
import legal from "./legal.json";
import messages from "./messages.json";
import notice from "./notice.json";
import businessPages from "./pages/business.json";
import employment from "./pages/employment.json";
import expenses from "./pages/expenses.json";
import identity from "./pages/identity.json";
import income from "./pages/income.json";
import incomeDetails from "./pages/incomeDetails.json";
import personal from "./pages/personal.json";
import transactions from "./transactions.json";

export const TEXTS = {
  ...common,
  ...interview,
  ...estimate,
  ...advice,
  ...filing,
  ...billing,
  ...advisor,
  ...consoles,
  ...documents,
  ...messages,
  ...transactions,
  ...business,
  ...account,
  ...legal,
  ...dataRights,
  ...deadlines,
  ...notice,
  pages: { ...personal, ...employment, ...expenses, ...income, ...incomeDetails, ...businessPages, ...identity },
};
