import type { Answers } from "@/lib/api/types";
import { setAnswer } from "@/lib/interview/paths";

import family from "../../dev/households/family.json";
import freelancer from "../../dev/households/freelancer.json";
import { fileReturn, saveNotice } from "../../dev/testing/notices";
import { payFee, signInStaff, waitForNextAction } from "../../dev/testing/staff";
import { createRefusedRefund } from "../../dev/testing/supportCases";
import { createSampleAnswers } from "../../dev/testing/testServer";
import { test } from "../support/fixtures";
import { describeVariants } from "../support/screenshots";

describeVariants((captureScreen) => {
  test("filing problems", async ({ app, page, server }) => {
    const filer = await server.createFiler();
    const answers = setAnswer(createSampleAnswers(), "address.street", "Bürgermeister-Wilhelm-Kaisen-Allee");
    const { id } = await filer.createReturn({ ...answers, taxOffice: { taxNumber: "4181508155" } });
    await app.signIn(filer.session.user.email);
    await app.expectText("home.returns");
    await page.goto(`/returns/${id}/review`);
    await app.expectText("review.problemCount", { count: 2 });
    await captureScreen(app, "filing-problems");
    await app.pressButton("review.solveProblem");
    await app.expectText("filingProblems.taxNumberInvalid");
    await captureScreen(app, "filing-wrong-number");
    await app.pressButton("pages.taxNumber.alternative");
    await app.getText("Hamburg-Mitte").waitFor();
    await captureScreen(app, "filing-offices");
    await app.getInput("pages.officeNumber.fields.officeNumber").fill("Atlantis");
    await app.pressButton("common.continue");
    await app.expectText("offices.empty");
    await captureScreen(app, "filing-offices-empty");
  });

  test("filing fields", async ({ app, page, server }) => {
    const filer = await server.createFiler();
    const { id } = await filer.createReturn(setAnswer(family as Answers, "taxpayer.lastName", "Şahin-Łukasik"));
    await filer.http.put(`/returns/${id}/plan`, { planId: "standard" });
    await app.signIn(filer.session.user.email);
    await app.expectText("home.returns");
    await page.goto(`/returns/${id}/submit`);
    await app.expectText("filings.forms.incomeTax");
    await captureScreen(app, "filing-submit");
    await app.scrollTo(app.t("submit.noticesTitle"));
    await captureScreen(app, "filing-submit-consent");
    await app.pressButton("submit.noticesTitle");
    await captureScreen(app, "filing-notices");
    await page.goto(`/returns/${id}/filings/incomeTax`);
    await app.getText("Sahin-Lukasik").waitFor();
    await captureScreen(app, "filing-fields");
    await page.mouse.move(160, 400);
    await page.mouse.wheel(0, 2400);
    await captureScreen(app, "filing-fields-further");
  });

  test("filing outcomes", async ({ app, page, server }) => {
    const filer = await server.createFiler();
    const taxReturn = await filer.createReturn(freelancer as Answers);
    const { id } = taxReturn;
    await filer.http.put(`/returns/${id}/plan`, { planId: "bizStandard" });
    await payFee(filer, id);
    await app.signIn(filer.session.user.email);
    await app.expectText("home.returns");
    await page.goto(`/returns/${id}/review`);
    await app.scrollTo(app.t("review.sharedNumber"));
    await captureScreen(app, "filing-own-number");
    await server.setSwitches({ filingOutcome: "rejected" });
    await page.goto(`/returns/${id}/submit`);
    await app.submitReturn();
    await app.expectText("status.rejectionTitle");
    await captureScreen(app, "filing-rejected");
    await server.setSwitches({});
    await app.pressButton("status.edit");
    await app.pressButton("review.confirm");
    await app.submitReturn();
    await app.expectText("filings.sharePdf");
    await app.scrollTo(app.t("filings.outcomeTitle"));
    await captureScreen(app, "filing-outcomes");
    await app.scrollTo(app.t("status.outlook.title"));
    await captureScreen(app, "status-outlook");
  });

  test("a refund that the provider refused", async ({ app, server }) => {
    const filer = await server.createFiler();
    const { id } = await createRefusedRefund(server, filer, await signInStaff(server, "agent"));
    await payFee(filer, id);
    await filer.submitReturn(await filer.getReturn(id));
    await waitForNextAction(filer, id, ["awaitNotice"]);
    await app.signIn(filer.session.user.email);
    await app.pressButton("home.showStatus");
    await app.expectText("fee.refused.text");
    await captureScreen(app, "status-refund-refused");
    await app.pressButton("billing.title");
    await app.expectText("billing.invoices");
    await captureScreen(app, "billing-refund-refused");
    await app.scrollTo(app.t("billing.payments"));
    await captureScreen(app, "billing-payments");
  });

  test("a notice that matches closes the return", async ({ app, server }) => {
    const filer = await server.createFiler();
    const taxReturn = await fileReturn(filer, createSampleAnswers(400_00));
    await saveNotice(filer, taxReturn, { assessedRefundCents: 400_00, figures: {} });
    await app.signIn(filer.session.user.email);
    await app.expectText("home.returns");
    await app.replaceRoute(`/returns/${taxReturn.id}/status`);
    await app.expectText("status.headlines.closed");
    await captureScreen(app, "status-done");
    await app.pressButton("notice.openCheck");
    await app.expectText("notice.advice.matches.title");
    await captureScreen(app, "notice-matches");
  });
});
