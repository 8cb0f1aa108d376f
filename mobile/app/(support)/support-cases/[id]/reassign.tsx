export { ReassignScreen as default } from "@/components/support/ReassignScreen";
