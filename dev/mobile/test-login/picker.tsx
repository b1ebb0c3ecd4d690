import { Avatar, Button, ListGroup, ListRow, Sheet, TextField } from "@remontada/ui";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";

import { useTestLoginStore } from "./identity";

/** Players of the dev server's demo data. */
const DEMO_PLAYER_NAMES = ["Lucía Ortega", "Marco Peña", "Sara Núñez", "Diego Ríos", "Ana Beltrán"];

export function TestLoginPicker(): ReactElement {
  const selectAccount = useTestLoginStore((state) => state.selectAccount);
  const [accountName, setAccountName] = useState("");
  const typedName = accountName.trim();

  return (
    <Sheet
      isOpen={selectAccount !== null}
      onClose={() => selectAccount?.(null)}
      onClosed={() => setAccountName("")}
      title="Test login"
      footer={
        <Button
          label={typedName === "" ? "New account" : "Use this account"}
          onPress={() => selectAccount?.(typedName === "" ? randomUUID() : typedName)}
        />
      }
    >
      <ListGroup>
        {DEMO_PLAYER_NAMES.map((name) => (
          <ListRow
            key={name}
            leading={<Avatar person={{ id: name, displayName: name }} />}
            title={name}
            hasChevron
            onPress={() => selectAccount?.(name)}
          />
        ))}
      </ListGroup>
      <TextField
        label="Account name"
        hint="Optional. The same name always opens the same account."
        value={accountName}
        onChangeText={setAccountName}
        autoCorrect={false}
      />
    </Sheet>
  );
}
