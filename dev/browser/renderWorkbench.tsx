import type { Root } from "react-dom/client"
import { createWorkbenchPhone } from "./workbench/workbenchPhone"
import { Workbench } from "./workbench/Workbench"

export function renderWorkbench(root: Root) {
  const phones = [
    createWorkbenchPhone("customer", "Customer phone"),
    createWorkbenchPhone("staff", "Staff phone"),
  ]
  root.render(<Workbench phones={phones} />)
}
