export { DeadlinesScreen as default } from "@/components/deadlines/DeadlinesScreen";
