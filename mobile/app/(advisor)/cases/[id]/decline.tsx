export { DeclineScreen as default } from "@/components/console/DeclineScreen";
