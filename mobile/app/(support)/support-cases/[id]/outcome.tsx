export { OutcomeScreen as default } from "@/components/support/OutcomeScreen";
