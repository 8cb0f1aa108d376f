export { QueueScreen as default } from "@/components/console/QueueScreen";
