export { MedicinesScreen as default } from "~/components/medicines/medicines-screen";
